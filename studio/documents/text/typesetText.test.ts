import {createTestResources} from '../../../test/documents/createTestResources';
import {TEXT_STYLES} from '../templates/styles';
import {typesetText} from './typesetText';

let shaper;

beforeAll(async () => {
  ({shaper} = await createTestResources());
});

function typesetLines(text, limits = {width: 100}) {
  return typesetText(shaper, [{text}], TEXT_STYLES.body, limits);
}

function getLineTexts(text, limits?) {
  return typesetLines(text, limits).map(line =>
    line.runs.map(run => run.text).join(''),
  );
}

it('wraps between words', () => {
  expect(getLineTexts('Signed, titled and dated on the back')).toEqual([
    'Signed, titled and',
    'dated on the back',
  ]);
});

it.each([
  ['a long address', 'a'.repeat(80)],
  ['Chinese', '黄昏的港口'.repeat(6)],
])('fits %s in the width without losing text', (_, text) => {
  const widths = typesetLines(text).map(line => line.width);

  expect(Math.max(...widths)).toBeLessThanOrEqual(100);
  expect(getLineTexts(text).join('')).toBe(text);
});

it('keeps a joined emoji on one line', () => {
  expect(getLineTexts('👩‍🎨👩‍🎨', {width: 5})).toEqual(['👩‍🎨', '👩‍🎨']);
});

it('keeps blank lines, with either line ending', () => {
  expect(getLineTexts('a\r\n\r\nb\nc')).toEqual(['a', '', 'b', 'c']);
});

it('sets pasted text like typed text', () => {
  expect(typesetLines('\ufeffCafe\u0301\tnoi\u00adr\u0000')).toEqual(
    typesetLines('Café noir'),
  );
});

it('ends shortened text with an ellipsis', () => {
  const lines = getLineTexts('Signed, titled and dated on the back', {
    width: 105,
    maxLineCount: 1,
  });

  expect(lines).toEqual(['Signed, titled and…']);
});

it('rasterizes only the characters that the embedded fonts lack', () => {
  const [line] = typesetLines('Łő 水墨 ₪');

  expect(line.runs.filter(run => run.isRasterized)).toMatchObject([
    {text: '水墨'},
  ]);
});

it('passes a right-to-left line to the rasterizer in one run', () => {
  const [line] = typesetLines('ميناء No. 2');

  expect(line.runs).toMatchObject([
    {text: 'ميناء No. 2', isRasterized: true, isRightToLeft: true},
  ]);
});

it('kerns titles', () => {
  const measureTitle = text =>
    typesetText(shaper, [{text}], TEXT_STYLES.title, {width: 100})[0].width;

  expect(measureTitle('AV')).toBeLessThan(
    measureTitle('A') + measureTitle('V') - 1,
  );
});
