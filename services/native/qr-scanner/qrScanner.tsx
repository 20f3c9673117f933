import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Camera, useCameraDevice} from 'react-native-vision-camera';
import type {QrScanner, QrScannerViewProps} from '../../QrScanner';
import {useQrOutput} from './useQrOutput';

function QrScannerView(props: QrScannerViewProps): ReactElement | null {
  const device = useCameraDevice('back');
  const output = useQrOutput(props);
  if (!device) {
    return null;
  }
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      isActive={props.isActive}
      outputs={[output]}
      // Some main lenses cannot focus within 20 cm, so a small label needs zoom.
      enableNativeZoomGesture
      enableNativeTapToFocusGesture
      onError={props.onError}
    />
  );
}

export const qrScanner: QrScanner = {View: QrScannerView};
