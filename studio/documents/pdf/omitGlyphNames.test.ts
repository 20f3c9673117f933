import {create} from '@cantoo/fontkit';
import {nodeFontFiles} from '../../../dev/services/nodeFonts';
import {omitGlyphNames} from './omitGlyphNames';

let fontFile;

beforeEach(async () => {
  fontFile = await nodeFontFiles.readFont('Inter-Regular');
});

function getAmpersandName(file) {
  return create(file).glyphsForString('&')[0].name;
}

function encodeSubset(file) {
  const font = create(file);
  const subset = font.createSubset();
  font.glyphsForString('Été').forEach(glyph => subset.includeGlyph(glyph));
  return subset.encode();
}

it('returns a font without glyph names', () => {
  expect(getAmpersandName(omitGlyphNames(fontFile))).toBeFalsy();
});

it('does not modify fontFile', () => {
  omitGlyphNames(fontFile);

  expect(getAmpersandName(fontFile)).toBe('ampersand');
});

it('keeps the italic angle', async () => {
  const italicFile = await nodeFontFiles.readFont('SourceSerif4-Italic');

  expect(create(omitGlyphNames(italicFile)).italicAngle).toBe(-12);
});

it('keeps the embedded subset identical', () => {
  expect(encodeSubset(omitGlyphNames(fontFile))).toEqual(
    encodeSubset(fontFile),
  );
});
