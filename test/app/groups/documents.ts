import {createElement} from 'react';
import {View} from 'react-native';
import {nodeFontFiles} from '../../../dev/services/nodeFonts';
import {systemFallbackFonts} from '../../../services/native/systemFallbackFonts';

/** A test sends the two views' events with `fireEvent`, such as `fireEvent(scanner, 'scan', text)`. */
export function createDocumentsTestServices(_core) {
  return {
    fallbackFonts: systemFallbackFonts,
    fontFiles: nodeFontFiles,
    pdfViewer: {
      View: props => createElement(View, {...props, testID: 'pdf-viewer'}),
    },
    qrScanner: {
      View: props => createElement(View, {...props, testID: 'qr-scanner'}),
    },
  };
}
