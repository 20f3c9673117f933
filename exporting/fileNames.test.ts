import fc from 'fast-check';
import {deduplicateFileNames, sanitizeFileName} from './fileNames';

it.each([
  ['Łódź, 東京 №3', 'Łódź, 東京 №3'],
  ['Edition 3/10: "Why?"', 'Edition 3 10 Why'],
  ['../../raw/photo', 'raw photo'],
  ['100% wool #2', '100 wool 2'],
  ['Line\nbreak. ', 'Line break'],
  ['Cafe\u0301', 'Café'],
  ['nul', 'nul_'],
  ['???', 'Untitled'],
])('turns %j into the file name %j', (text, expected) => {
  expect(sanitizeFileName(text)).toBe(expected);
});

it('shortens a long name without splitting a character', () => {
  expect(sanitizeFileName(`a${'🎨'.repeat(100)}`)).toBe(`a${'🎨'.repeat(29)}`);
});

it('numbers repeated names', () => {
  expect(deduplicateFileNames(['Iris', 'IRIS', 'Iris'])).toEqual([
    'Iris',
    'IRIS-2',
    'Iris-3',
  ]);
});

it('makes any list of names unique, ignoring case', () => {
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom('a', 'A', 'a-2', 'A-3', 'a-2-2')),
      names => {
        const keys = deduplicateFileNames(names).map(name =>
          name.toLowerCase(),
        );

        expect(new Set(keys).size).toBe(names.length);
      },
    ),
  );
});
