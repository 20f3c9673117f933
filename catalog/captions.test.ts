import {convertLength, formatCaption, formatDimensions} from './captions';
import {EMPTY_WORK_FIELDS} from './works/workFieldsSchema';

it.each([
  [{height: 60, width: 80}, '60 × 80 cm (23 ⅝ × 31 ½ in)'],
  [
    {height: 29.7, width: 21, depth: 2},
    '29.7 × 21 × 2 cm (11 ¾ × 8 ¼ × 13/16 in)',
  ],
  [{height: 11.75, width: 8.5, unit: 'in'}, '11 ¾ × 8 ½ in (29.8 × 21.6 cm)'],
  [{height: 5.1875, width: 0.5, unit: 'in'}, '5 3/16 × ½ in (13.2 × 1.3 cm)'],
  [{height: 11.7, width: 8.3, unit: 'in'}, '11.7 × 8.3 in (29.7 × 21.1 cm)'],
  [{height: 24, width: 21, unit: 'mm'}, '24 × 21 mm (15/16 × 13/16 in)'],
  [{width: 80}, 'W 80 cm (W 31 ½ in)'],
  [{}, ''],
])('formats %j as "%s"', (dimensions, expected) => {
  expect(formatDimensions({...EMPTY_WORK_FIELDS, ...dimensions})).toBe(
    expected,
  );
});

it('converts between units', () => {
  expect(convertLength(10, 'in', 'mm')).toBe(254);
});

it('orders a caption as artist, title, year, medium and dimensions', () => {
  const work = {
    ...EMPTY_WORK_FIELDS,
    artist: 'Hilma af Klint',
    title: 'Swan',
    year: 1915,
    medium: 'Oil on canvas',
    height: 60,
    width: 80,
  };

  expect(formatCaption(work)).toBe(
    'Hilma af Klint, Swan, 1915, Oil on canvas, 60 × 80 cm (23 ⅝ × 31 ½ in)',
  );
});

it('leaves empty fields out of a caption', () => {
  expect(formatCaption({...EMPTY_WORK_FIELDS, title: 'Swan'})).toBe('Swan');
});
