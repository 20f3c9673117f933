import type {ComponentType} from 'react';

export interface QrScannerViewProps {
  isActive: boolean;
  /** Called repeatedly while a code is in view. */
  onScan: (text: string) => void;
  /** The camera failed. Mount the view again to retry. */
  onError: (error: Error) => void;
}

export interface QrScanner {
  /** Fills its parent with the back camera's picture. It needs the camera permission. */
  View: ComponentType<QrScannerViewProps>;
}
