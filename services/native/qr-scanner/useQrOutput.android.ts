import type {CameraOutput} from 'react-native-vision-camera';
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';
import type {QrScannerViewProps} from '../../QrScanner';

/** A new array would create a new output and restart the camera. */
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['qr-code'];

/** Uses ML Kit. Its package is not linked on iOS, where importing it throws. */
export function useQrOutput({
  onScan,
  onError,
}: QrScannerViewProps): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    // A label's modules are as small as 0.3 mm.
    outputResolution: 'full',
    onBarcodeScanned([barcode]) {
      if (barcode) {
        // A code with binary content has no value.
        onScan(barcode.rawValue ?? '');
      }
    },
    onError,
  });
}
