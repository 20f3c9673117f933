import {findDevelopmentModules} from './findDevelopmentModules';

const PROJECT_ROOT = '/home/dev/recto';

it.each([
  'dev/FakeBilling.ts',
  'dev/sample-artworks/marsh.jpg',
  'test/skia/phoneSkia.js',
])('reports %s', modulePath => {
  const result = findDevelopmentModules(
    [`${PROJECT_ROOT}/${modulePath}`],
    PROJECT_ROOT,
  );

  expect(result).toEqual([modulePath]);
});

it.each(['index.js', 'devices/list.ts', 'node_modules/expo/src/dev/index.ts'])(
  'accepts %s',
  modulePath => {
    const result = findDevelopmentModules(
      [`${PROJECT_ROOT}/${modulePath}`],
      PROJECT_ROOT,
    );

    expect(result).toEqual([]);
  },
);
