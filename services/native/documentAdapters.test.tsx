import {
  fireEvent,
  render,
  renderHook,
  screen,
  waitFor,
} from '@testing-library/react-native';
import * as VisionCamera from 'react-native-vision-camera';
import {useBarcodeScannerOutput} from 'react-native-vision-camera-barcode-scanner';
import {nodeFontFiles} from '../../dev/services/nodeFonts';
import {pdfViewer} from './pdfViewer';
import {qrScanner} from './qr-scanner/qrScanner';
import {useQrOutput as useAndroidQrOutput} from './qr-scanner/useQrOutput.android';

jest.mock('react-native-blob-util', () => ({
  fs: {dirs: {CacheDir: '/cache'}, unlink: async () => {}},
}));
jest.mock(
  'react-native-pdf/fabric/RNPDFPdfNativeComponent',
  () => 'NativePdfView',
);
jest.mock('react-native-vision-camera', () => ({
  ...jest.requireActual('react-native-vision-camera/src/isScannedObject'),
  Camera: jest.fn(),
  useCameraDevice: () => ({id: 'back'}),
  useObjectOutput: jest.fn(() => 'objectOutput'),
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(),
}));

describe('pdfViewer', () => {
  async function renderNativeView(props) {
    render(<pdfViewer.View uri="file:///My%20Files/100%25.pdf" {...props} />);
    return waitFor(() => screen.UNSAFE_getByType('NativePdfView'));
  }

  it('gives the native view the decoded path', async () => {
    const view = await renderNativeView({});

    expect(view.props.path).toBe('/My Files/100%.pdf');
  });

  it.each([
    ['loadComplete|3|595.28|841.89|[]', [1, 3]],
    ['pageChanged|2|3', [2, 3]],
  ])(
    'reports the page for the event %s',
    async (message, expectedArguments) => {
      const onPageChange = jest.fn();
      const view = await renderNativeView({onPageChange});

      fireEvent(view, 'change', {nativeEvent: {message}});

      expect(onPageChange).toHaveBeenCalledWith(...expectedArguments);
    },
  );

  it('reports a file that does not load', async () => {
    const onError = jest.fn();
    const view = await renderNativeView({onError});

    fireEvent(view, 'change', {
      nativeEvent: {message: 'error|Load pdf failed.'},
    });

    expect(onError).toHaveBeenCalledWith(expect.any(Error));
  });
});

describe('qrScanner', () => {
  it.each([
    [[{type: 'qr', value: 'work:1'}], [['work:1']]],
    [[{type: 'qr', value: undefined}], [['']]],
    [[], []],
  ])(
    'on iOS, turns the objects %j into the scans %j',
    (objects, expectedCalls) => {
      const onScan = jest.fn();
      render(<qrScanner.View isActive onScan={onScan} />);

      VisionCamera.useObjectOutput.mock.lastCall[0].onObjectsScanned(objects);

      expect(onScan.mock.calls).toEqual(expectedCalls);
    },
  );

  it.each([
    [[{format: 'qr-code', rawValue: 'work:1'}], [['work:1']]],
    [[{format: 'qr-code', rawValue: undefined}], [['']]],
    [[], []],
  ])(
    'on Android, turns the barcodes %j into the scans %j',
    (barcodes, expectedCalls) => {
      const onScan = jest.fn();
      renderHook(() => useAndroidQrOutput({onScan}));

      useBarcodeScannerOutput.mock.lastCall[0].onBarcodeScanned(barcodes);

      expect(onScan.mock.calls).toEqual(expectedCalls);
    },
  );

  it('stops the camera while it is inactive', () => {
    render(<qrScanner.View isActive={false} />);

    expect(VisionCamera.Camera.mock.lastCall[0]).toMatchObject({
      isActive: false,
      outputs: ['objectOutput'],
    });
  });
});

describe('textDecoderPolyfill', () => {
  it("lets fontkit read a font in place of Expo's UTF-8 decoder", async () => {
    global.TextDecoder = require('expo/src/winter/TextDecoder').TextDecoder;

    require('./textDecoderPolyfill');

    const font = require('@cantoo/fontkit').create(
      await nodeFontFiles.readFont('Inter-Regular'),
    );
    expect(font.postscriptName).toBe('Inter-Regular');
  });
});
