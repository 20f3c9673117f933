import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {MaxFontScaleContext} from '../../components/Text';
import {spacing} from '../../helpers/theme';
import {MAX_OVERLAY_FONT_SCALE} from './overlayText';

interface ControlPanelProps {
  children: ReactNode;
  buttons?: ReactNode;
}

const MAX_FRACTION_OF_DISPLAY = 0.42;

/** The content of a screen's footer. With large text `children` scroll, so that the wall and `buttons` stay visible. */
export function ControlPanel({
  children,
  buttons,
}: ControlPanelProps): ReactElement {
  const maxHeight = useSafeAreaFrame().height * MAX_FRACTION_OF_DISPLAY;
  return (
    <MaxFontScaleContext value={MAX_OVERLAY_FONT_SCALE}>
      <View style={[styles.column, {maxHeight}]}>
        <ScrollView
          alwaysBounceVertical={false}
          style={styles.scrollView}
          contentContainerStyle={styles.column}>
          {children}
        </ScrollView>
        {buttons}
      </View>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  column: {gap: spacing.sm},
  scrollView: {flexGrow: 0},
});
