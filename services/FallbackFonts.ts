/** Fonts for the scripts and emoji that the bundled fonts do not cover. */
export interface FallbackFonts {
  /** Returns the TrueType files that Skia cannot find by itself, in order of preference. */
  readFonts(): Promise<Uint8Array[]>;
}
