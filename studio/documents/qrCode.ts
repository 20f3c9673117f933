import {create, type BitMatrix, type QRCodeMaskPattern} from 'qrcode';
import {POINTS_PER_MM} from './paper';

/** An office printer and a phone camera do not resolve smaller modules reliably. */
export const MIN_MODULE_SIZE_PT = 0.3 * POINTS_PER_MM;
const PREFERRED_MODULE_SIZE_PT = 0.42 * POINTS_PER_MM;

/** Without `maskPattern`, all eight masks are scored, which takes most of the time. */
export function encodeQrCode(
  text: string,
  maskPattern?: QRCodeMaskPattern,
): BitMatrix {
  const data = new TextEncoder().encode(text);
  return create([{data, mode: 'byte'}], {
    errorCorrectionLevel: 'M',
    maskPattern,
  }).modules;
}

export function countModulesPerSide(text: string): number {
  return encodeQrCode(text, 0).size;
}

/** Returns the printed side in points. A dense code grows from `minSide` up to `maxSide`. */
export function getQrCodeSide(
  text: string,
  minSide: number,
  maxSide: number,
): number {
  const side = countModulesPerSide(text) * PREFERRED_MODULE_SIZE_PT;
  return Math.min(Math.max(side, minSide), maxSide);
}
