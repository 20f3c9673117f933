import {useState, type ReactElement, type ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {fixedColors, spacing} from '../../helpers/theme';
import {useServices} from '../../helpers/useServices';
import {useIsScreenActive} from '../../navigation/useIsScreenVisible';
import type {QrScannerViewProps} from '../../services/QrScanner';
import {Screen} from '../Screen';
import {ErrorState} from '../states/ErrorState';
import {Text} from '../Text';
import {messages} from './messages';

interface ScannerScreenProps extends Pick<QrScannerViewProps, 'onScan'> {
  header: ReactNode;
  /** Says which code to point the camera at. */
  hint: string;
}

/** A larger hint would leave a small phone no room for the frame. */
const MAX_HINT_FONT_SCALE = 1.3;
const FRAME_SIZE_PT = 240;
const FRAME_PATH =
  'M2 46V22A20 20 0 0122 2h24M194 2h24a20 20 0 0120 20v24M238 194v24a20 20 0 01-20 20h-24M46 238H22a20 20 0 01-20-20v-24';

/** A whole screen that scans QR codes while it is in front. It belongs inside a `CameraAccessGuard`. */
export function ScannerScreen({
  header,
  hint,
  onScan,
}: ScannerScreenProps): ReactElement {
  const {formatMessage} = useIntl();
  const {qrScanner} = useServices();
  const isActive = useIsScreenActive();
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    return (
      <Screen header={header}>
        <ErrorState
          title={formatMessage(messages.failedTitle)}
          description={formatMessage(messages.failedDescription)}
          onRetry={() => setHasFailed(false)}
        />
      </Screen>
    );
  }
  return (
    <Screen
      layout="fixed"
      header={header}
      footer={
        <Text
          align="center"
          maxFontSizeMultiplier={MAX_HINT_FONT_SCALE}
          style={styles.hint}>
          {hint}
        </Text>
      }>
      <qrScanner.View
        isActive={isActive}
        onScan={onScan}
        onError={() => setHasFailed(true)}
      />
      <View aria-hidden style={styles.overlay}>
        <Svg width={FRAME_SIZE_PT} height={FRAME_SIZE_PT}>
          <Path
            d={FRAME_PATH}
            fill="none"
            stroke={fixedColors.white}
            strokeWidth={3}
            strokeLinecap="round"
          />
        </Svg>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  overlay: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  hint: {padding: spacing.md},
});
