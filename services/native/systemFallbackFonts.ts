import type {FallbackFonts} from '../FallbackFonts';

/** On iOS and Android, Skia's paragraph builder searches the system's fonts, so no file is needed. */
export const systemFallbackFonts: FallbackFonts = {
  readFonts: async () => [],
};
