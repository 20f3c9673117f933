import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {CameraAccessGuard} from '../../components/camera-access/CameraAccessGuard';
import {Header} from '../../components/Header';
import {ScannerScreen} from '../../components/qr-scanner/ScannerScreen';
import {messages} from './messages';
import {useHandleScan} from './useHandleScan';

export function ScanLabel(): ReactElement {
  const {formatMessage} = useIntl();
  const handleScan = useHandleScan();
  return (
    <CameraAccessGuard purpose={formatMessage(messages.purpose)}>
      {() => (
        <ScannerScreen
          header={<Header title={formatMessage(messages.title)} />}
          hint={formatMessage(messages.hint)}
          onScan={handleScan}
        />
      )}
    </CameraAccessGuard>
  );
}
