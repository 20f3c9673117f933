/** A bundled font's PostScript name, which is also its `fontFamily` on both platforms. */
export type FontName =
  | 'Inter-Regular'
  | 'Inter-Medium'
  | 'Inter-SemiBold'
  | 'SourceSerif4-Regular'
  | 'SourceSerif4-Italic';

export interface FontFiles {
  /** Returns the contents of the font's TrueType file. */
  readFont(name: FontName): Promise<Uint8Array>;
}
