import {checkBundleSources} from './checkBundleSources';

it.each([
  '/dev/FakeBilling.ts',
  '/dev/sample-artworks/marsh.jpg',
  '/test/skia/phoneSkia.js',
])('rejects %s', source => {
  expect(() => checkBundleSources(['/index.js', source])).toThrow(source);
});

it.each([
  '__prelude__',
  '/devices/list.ts',
  '/node_modules/expo/src/dev/index.ts',
])('accepts %s', source => {
  expect(() => checkBundleSources(['/index.js', source])).not.toThrow();
});

it('rejects absolute paths, which it cannot classify', () => {
  expect(() => checkBundleSources(['/home/recto/index.js'])).toThrow(
    'Expected "/index.js"',
  );
});
