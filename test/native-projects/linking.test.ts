import {create as createFont} from '@cantoo/fontkit';
import {execFileSync} from 'node:child_process';
import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {typography} from '../../helpers/theme';
import {dependencies} from '../../package.json';
import bundledFonts from '../../services/native/bundledFonts.json';
import {findMatches, readText, resolveProjectPath} from './projectFiles';

const VIRO = '@reactvision/react-viro';
const BARCODE_SCANNER = 'react-native-vision-camera-barcode-scanner';

function runAutolinking(command, platform) {
  const output = execFileSync(
    process.execPath,
    [
      'node_modules/expo/bin/autolinking',
      command,
      '--json',
      '--platform',
      platform,
    ],
    {cwd: resolveProjectPath(), encoding: 'utf8'},
  );
  return JSON.parse(output);
}

describe.each([
  ['android', 'android', [VIRO]],
  ['ios', 'apple', [VIRO, BARCODE_SCANNER]],
])('autolinking on %s', (platform, expoPlatform, expectedExceptions) => {
  let linkedNames;

  beforeAll(() => {
    const reactNativeConfig = runAutolinking('react-native-config', platform);
    const {modules} = runAutolinking('resolve', expoPlatform);
    linkedNames = [
      ...Object.keys(reactNativeConfig.dependencies),
      ...modules.map(module => module.packageName),
    ];
  });

  it(`links every native dependency except ${expectedExceptions}`, () => {
    const unlinkedNames = Object.keys(dependencies)
      .filter(name =>
        existsSync(resolveProjectPath('node_modules', name, platform)),
      )
      .filter(name => !linkedNames.includes(name));

    expect(unlinkedNames).toEqual(expectedExceptions);
  });

  it('links the local billing module', () => {
    expect(linkedNames).toContain('store-billing');
  });
});

describe('manual linking', () => {
  const viroProjectNames = readdirSync(
    resolveProjectPath('node_modules', VIRO, 'android'),
  );

  it.each(viroProjectNames)("includes Viro's Gradle project %s", name => {
    expect(readText('android/settings.gradle')).toContain(`"${name}"`);
    expect(readText('android/app/build.gradle')).toContain(
      `project(":${name}")`,
    );
  });

  it("declares the Maven dependencies of Viro's config plugin", () => {
    const plugin = readText(`node_modules/${VIRO}/plugins/withViroAndroid.ts`);

    const versionedDependencies = findMatches(
      readText('android/app/build.gradle'),
      /implementation\("(.+:.+:.+)"\)/g,
    );

    expect(versionedDependencies.sort()).toEqual(
      findMatches(plugin, /implementation '(.+)'/g).sort(),
    );
  });

  it.each(['ViroReact', 'ViroKit'])(
    'points the pod %s at its podspec',
    name => {
      const [podDirectory] = findMatches(
        readText('ios/Podfile'),
        new RegExp(`pod '${name}', path: '(.+)'`, 'g'),
      );

      expect(readdirSync(resolveProjectPath('ios', podDirectory))).toContain(
        `${name}.podspec`,
      );
    },
  );

  it('redeclares a method that react-native-navigation still has', () => {
    const [declaration] = findMatches(
      readText('ios/Recto/NavigationBootstrap.m'),
      /^(\+ .+;)$/gm,
    );

    expect(
      readText(
        'node_modules/react-native-navigation/ios/ReactNativeNavigation.h',
      ),
    ).toContain(declaration);
  });
});

describe('billing module', () => {
  const declaredNames = findMatches(
    readText('modules/store-billing/StoreBilling.ts'),
    /(\w+)\??\([^)]*\): Promise/g,
  );

  it.each([
    ['ios/StoreBillingModule.swift', []],
    [
      'android/src/main/java/app/recto/storebilling/StoreBillingModule.kt',
      ['syncPurchases'],
    ],
  ])(
    '%s defines the declared functions except %j',
    (sourcePath, omittedNames) => {
      const definedNames = findMatches(
        readText(`modules/store-billing/${sourcePath}`),
        /AsyncFunction\("(\w+)"\)/g,
      );

      expect([...definedNames, ...omittedNames]).toEqual(declaredNames);
    },
  );
});

describe('fonts', () => {
  it.each(Object.entries(bundledFonts))(
    '%s is the PostScript name of its file',
    (name, sourcePath) => {
      const font = createFont(
        readFileSync(resolveProjectPath('node_modules', sourcePath)),
      );

      expect(font.postscriptName).toBe(name);
    },
  );

  it('bundles the font of every text variant', () => {
    const fontFamilies = Object.values(typography).map(
      variant => variant.fontFamily,
    );

    expect(Object.keys(bundledFonts)).toEqual(
      expect.arrayContaining(fontFamilies),
    );
  });
});
