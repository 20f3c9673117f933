import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {ListGroup} from '../../../components/lists/ListGroup';
import {ListRow} from '../../../components/lists/ListRow';
import {ToggleRow} from '../../../components/lists/ToggleRow';
import {SheetTitle} from '../../../components/sheets/SheetTitle';
import {TextButton} from '../../../components/TextButton';
import {formatSign} from '../../../helpers/formatSign';
import {selectSessionWhiteBalance} from '../../../store/captureSession';
import {useStoreDispatch, useStoreSelector} from '../../../store/hooks';
import {selectAllSettings, updateSettings} from '../../../store/settings';
import {messages} from '../messages';

const TOGGLES = [
  {
    setting: 'autoCapture',
    title: messages.autoCapture,
    description: messages.autoCaptureDescription,
  },
  {
    setting: 'tipsEnabled',
    title: messages.tips,
    description: messages.tipsDescription,
  },
  {setting: 'histogram', title: messages.histogram, description: undefined},
  {setting: 'grid', title: messages.grid, description: undefined},
] as const;

export function CaptureSettings({
  onResetWhiteBalance,
}: {
  onResetWhiteBalance: () => void;
}): ReactElement {
  const {formatMessage} = useIntl();
  const dispatch = useStoreDispatch();
  const settings = useStoreSelector(selectAllSettings);
  const whiteBalance = useStoreSelector(selectSessionWhiteBalance)?.correction;
  return (
    <>
      <SheetTitle title={formatMessage(messages.settings)} />
      <ListGroup>
        {TOGGLES.map(({setting, title, description}) => (
          <ToggleRow
            key={setting}
            title={formatMessage(title)}
            description={description && formatMessage(description)}
            isOn={settings[setting]}
            onChange={isOn => dispatch(updateSettings({[setting]: isOn}))}
          />
        ))}
      </ListGroup>
      <ListGroup>
        <ListRow
          title={formatMessage(messages.sessionWhiteBalance)}
          description={
            whiteBalance
              ? formatMessage(messages.whiteBalanceValue, {
                  whiteTemp: whiteBalance.whiteTemp,
                  sign: formatSign(whiteBalance.whiteTint),
                  magnitude: Math.abs(whiteBalance.whiteTint),
                })
              : formatMessage(messages.whiteBalanceAutomatic)
          }
          trailing={
            <TextButton
              label={formatMessage(messages.reset)}
              accessibilityLabel={formatMessage(messages.resetWhiteBalance)}
              align="right"
              isDisabled={!whiteBalance}
              onPress={onResetWhiteBalance}
            />
          }
        />
      </ListGroup>
    </>
  );
}
