import {
  isScannedCode,
  useObjectOutput,
  type CameraOutput,
  type ScannedObjectType,
} from 'react-native-vision-camera';
import type {QrScannerViewProps} from '../../QrScanner';

/** A new array would create a new output and restart the camera. */
const OBJECT_TYPES: ScannedObjectType[] = ['qr'];

/** Uses the scanner of iOS. Android has none, and resolves useQrOutput.android.ts instead. */
export function useQrOutput({onScan}: QrScannerViewProps): CameraOutput {
  return useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned(objects) {
      const code = objects.find(isScannedCode);
      if (code) {
        // A code with binary content has no value.
        onScan(code.value ?? '');
      }
    },
  });
}
