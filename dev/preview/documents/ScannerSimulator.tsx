import jsQR from 'jsqr';
import {toCanvas} from 'qrcode';
import {useEffect, useEffectEvent, type ReactElement} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import type {QrScanner, QrScannerViewProps} from '../../../services/QrScanner';
import {ObservableValue} from '../../ObservableValue';
import {useObservableValue} from '../controls/inputs';
import {drawPdfPage, openPdf} from './pdfium';

const PAGE_WIDTH_PX = 2000;
const SCAN_INTERVAL_MS = 500;

/** Holds one label's code, but never two, which jsQR cannot tell apart. */
const REGION_SIZE_PX = 400;
const REGION_STEP_PX = 100;

/** Decodes the whole picture, and failing that passes over it as a camera does over a sheet. */
function decodeFirstCode(canvas: HTMLCanvasElement): string | undefined {
  function decodeRegion(
    x: number,
    y: number,
    width: number,
    height: number,
  ): string | undefined {
    const pixels = canvas.getContext('2d')?.getImageData(x, y, width, height);
    return (
      pixels &&
      jsQR(pixels.data, width, height, {inversionAttempts: 'dontInvert'})?.data
    );
  }

  let text = decodeRegion(0, 0, canvas.width, canvas.height);
  for (let y = 0; !text && y < canvas.height; y += REGION_STEP_PX) {
    for (let x = 0; !text && x < canvas.width; x += REGION_STEP_PX) {
      text = decodeRegion(x, y, REGION_SIZE_PX, REGION_SIZE_PX);
    }
  }
  return text;
}

function SimulatedScannerView({
  simulator,
  isActive,
  onScan,
  onError,
}: QrScannerViewProps & {simulator: ScannerSimulator}): ReactElement {
  const picture = useObservableValue(simulator.picture);
  const cameraBehavior = useObservableValue(simulator.cameraBehavior);
  const handleScan = useEffectEvent(onScan);
  const handleError = useEffectEvent(onError);

  useEffect(() => {
    if (cameraBehavior === 'failing') {
      handleError(new Error('The "Scanner" control is set to "failing"'));
    }
  }, [cameraBehavior]);

  useEffect(() => {
    const text = isActive && picture && decodeFirstCode(picture);
    if (text) {
      const timer = setInterval(() => handleScan(text), SCAN_INTERVAL_MS);
      return () => clearInterval(timer);
    }
  }, [isActive, picture]);

  return (
    <View style={[StyleSheet.absoluteFill, styles.background]}>
      {picture && (
        <Image
          source={{uri: picture.toDataURL()}}
          resizeMode="contain"
          style={styles.picture}
        />
      )}
    </View>
  );
}

/** A scanner that decodes the pixels of a picture held in front of it. */
export class ScannerSimulator implements QrScanner {
  readonly cameraBehavior = new ObservableValue<'normal' | 'failing'>('normal');
  readonly picture = new ObservableValue<HTMLCanvasElement | null>(null);

  readonly View = (props: QrScannerViewProps): ReactElement => (
    <SimulatedScannerView {...props} simulator={this} />
  );

  async showText(text: string): Promise<void> {
    this.picture.setValue(text ? await toCanvas(text, {scale: 6}) : null);
  }

  async showFirstPage(pdfUri: string): Promise<void> {
    const canvas = document.createElement('canvas');
    const pdf = await openPdf(pdfUri);
    await drawPdfPage(canvas, pdf, 0, PAGE_WIDTH_PX);
    pdf.destroy();
    this.picture.setValue(canvas);
  }

  async showFile(file: File): Promise<void> {
    if (file.type === 'application/pdf') {
      return this.showFirstPage(URL.createObjectURL(file));
    }
    const bitmap = await createImageBitmap(file);
    const {width, height} = bitmap;
    const canvas = Object.assign(document.createElement('canvas'), {
      width,
      height,
    });
    canvas.getContext('2d')?.drawImage(bitmap, 0, 0);
    this.picture.setValue(canvas);
  }
}

const styles = StyleSheet.create({
  background: {alignItems: 'center', backgroundColor: '#5B544B'},
  picture: {flex: 1, width: 200},
});
