import {getDefaultPaper} from './paper';

it.each([
  ['en-US', 'letter'],
  ['fr-CA', 'letter'],
  ['zh-Hans-US', 'letter'],
  ['en-GB', 'a4'],
  ['de', 'a4'],
])('chooses the paper for locale %s', (locale, expectedPaper) => {
  expect(getDefaultPaper(locale)).toBe(expectedPaper);
});
