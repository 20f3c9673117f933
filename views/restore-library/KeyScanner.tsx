import {useState, type ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {CameraAccessGuard} from '../../components/camera-access/CameraAccessGuard';
import {Header} from '../../components/Header';
import {IconButton} from '../../components/IconButton';
import {ScannerScreen} from '../../components/qr-scanner/ScannerScreen';
import {commonMessages} from '../../i18n/commonMessages';
import {useBackButton} from '../../navigation/useBackButton';
import {parseRecoveryCode, type RecoveryCode} from '../../sync/recoveryCode';
import {messages} from './messages';

interface KeyScannerProps {
  onScan: (code: RecoveryCode) => void;
  onClose: () => void;
}

export function KeyScanner({onScan, onClose}: KeyScannerProps): ReactElement {
  const {formatMessage} = useIntl();
  const [hasOtherCode, setHasOtherCode] = useState(false);
  useBackButton(onClose);

  function handleScan(text: string): void {
    const code = parseRecoveryCode(text);
    setHasOtherCode(code === null);
    if (code) {
      onScan(code);
      onClose();
    }
  }

  const typeButton = (
    <Button
      variant="secondary"
      label={formatMessage(messages.typeInstead)}
      onPress={onClose}
    />
  );
  const backButton = (
    <IconButton
      icon="back"
      edge="start"
      accessibilityLabel={formatMessage(commonMessages.back)}
      onPress={onClose}
    />
  );
  return (
    <CameraAccessGuard
      purpose={formatMessage(messages.scanPurpose)}
      alternative={typeButton}>
      {() => (
        <ScannerScreen
          header={
            <Header leading={backButton} title={formatMessage(messages.scan)} />
          }
          hint={formatMessage(
            hasOtherCode ? messages.notAKey : messages.scanHint,
          )}
          onScan={handleScan}
        />
      )}
    </CameraAccessGuard>
  );
}
