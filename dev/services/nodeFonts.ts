import {readFile} from 'node:fs/promises';

import type {FallbackFonts} from '../../services/FallbackFonts';
import type {FontFiles} from '../../services/FontFiles';
import bundledFonts from '../../services/native/bundledFonts.json';

const FALLBACK_FONT_PATHS = [
  '@expo-google-fonts/zcool-xiaowei/400Regular/ZCOOLXiaoWei_400Regular.ttf',
  '@expo-google-fonts/noto-naskh-arabic/400Regular/NotoNaskhArabic_400Regular.ttf',
  '@expo-google-fonts/noto-emoji/400Regular/NotoEmoji_400Regular.ttf',
];

async function readPackageFile(modulePath: string): Promise<Uint8Array> {
  return new Uint8Array(await readFile(require.resolve(modulePath)));
}

export const nodeFontFiles: FontFiles = {
  readFont: name => readPackageFile(bundledFonts[name]),
};

/** CanvasKit has no system fonts, so these stand in for a phone's Chinese, Arabic and emoji fonts. */
export const nodeFallbackFonts: FallbackFonts = {
  readFonts: () => Promise.all(FALLBACK_FONT_PATHS.map(readPackageFile)),
};
