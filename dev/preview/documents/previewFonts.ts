import emojiFontUrl from '@expo-google-fonts/noto-emoji/400Regular/NotoEmoji_400Regular.ttf?url';
import arabicFontUrl from '@expo-google-fonts/noto-naskh-arabic/400Regular/NotoNaskhArabic_400Regular.ttf?url';
import chineseFontUrl from '@expo-google-fonts/zcool-xiaowei/400Regular/ZCOOLXiaoWei_400Regular.ttf?url';
import type {FallbackFonts} from '../../../services/FallbackFonts';
import type {FontFiles} from '../../../services/FontFiles';
import {FONT_URLS} from '../fonts';
import {fetchBytes} from './fetchBytes';

export const previewFontFiles: FontFiles = {
  readFont: name => fetchBytes(FONT_URLS[name]),
};

/** CanvasKit has no system fonts, so these stand in for a phone's. */
export const previewFallbackFonts: FallbackFonts = {
  readFonts: () =>
    Promise.all([chineseFontUrl, arabicFontUrl, emojiFontUrl].map(fetchBytes)),
};
