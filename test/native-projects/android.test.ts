import {strFromU8, unzipSync} from 'fflate';
import {existsSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {DARK_THEME, LIGHT_THEME} from '../../helpers/theme';
import {dependencies} from '../../package.json';
import {
  findMatches,
  listFiles,
  readText,
  readXml,
  resolveProjectPath,
} from './projectFiles';

const SOURCE_SET = 'android/app/src/main';
const MANIFEST_PATH = `${SOURCE_SET}/AndroidManifest.xml`;
const PERMISSION_PATTERN = /<uses-permission\s+android:name="(.+?)"/g;

const xmlPaths = listFiles('android/app/src').filter(filePath =>
  filePath.endsWith('.xml'),
);

function findElements(filePath, tagName) {
  return Array.from(readXml(filePath).getElementsByTagName(tagName));
}

function readArchiveManifest(archivePath) {
  const entries = unzipSync(readFileSync(resolveProjectPath(archivePath)), {
    filter: entry => entry.name === 'AndroidManifest.xml',
  });
  return strFromU8(entries['AndroidManifest.xml']);
}

/** Maven dependencies are not installed here, so their manifests are not included. */
function readLibraryManifests() {
  const sourceManifests = Object.keys(dependencies)
    .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(filePath => existsSync(resolveProjectPath(filePath)))
    .map(readText);
  const archiveManifests = listFiles(
    'node_modules/@reactvision/react-viro/android',
  )
    .filter(filePath => filePath.endsWith('.aar'))
    .map(readArchiveManifest);
  return [...sourceManifests, ...archiveManifests].join('\n');
}

/** Returns names such as `color/recto_text` and `drawable/launch_mark`. */
function listDefinedResources(filePath) {
  const [resourceType] = path.basename(path.dirname(filePath)).split('-');
  if (resourceType !== 'values') {
    return [`${resourceType}/${path.basename(filePath, '.xml')}`];
  }
  return findElements(filePath, '*').map(
    element => `${element.tagName}/${element.getAttribute('name')}`,
  );
}

describe('files', () => {
  it.each(xmlPaths)('%s is well-formed', filePath => {
    expect(() => readXml(filePath)).not.toThrow();
  });

  it('defines every resource that an XML file references', () => {
    const references = findMatches(
      xmlPaths.map(readText).join('\n'),
      /[">]@(\w+\/\w+)/g,
    );
    // AppCompat defines the abc_ resources.
    const ownReferences = references.filter(name => !name.includes('/abc_'));

    expect(xmlPaths.flatMap(listDefinedResources)).toEqual(
      expect.arrayContaining(ownReferences),
    );
  });

  it.each(['android/settings.gradle', 'android/app/build.gradle'])(
    '%s references existing paths',
    scriptPath => {
      const missingPaths = findMatches(
        readText(scriptPath),
        /"(\.\.\/[^"$]+)/g,
      ).filter(
        relativePath =>
          !existsSync(
            resolveProjectPath(path.dirname(scriptPath), relativePath),
          ),
      );

      expect(missingPaths).toEqual([]);
    },
  );

  it('has a source file for each class in the manifest', () => {
    const classNames = findMatches(
      readText(MANIFEST_PATH),
      /android:name="\.(\w+)"/g,
    );

    expect(listFiles(`${SOURCE_SET}/java`).sort()).toEqual(
      classNames.map(name => `${SOURCE_SET}/java/app/recto/${name}.kt`).sort(),
    );
  });

  it.each([
    ['values', LIGHT_THEME],
    ['values-night', DARK_THEME],
  ])('%s/colors.xml matches the theme', (directory, {colors}) => {
    const entries = findElements(
      `${SOURCE_SET}/res/${directory}/colors.xml`,
      'color',
    ).map(element => [element.getAttribute('name'), element.textContent]);

    expect(Object.fromEntries(entries)).toEqual({
      recto_accent: colors.accent,
      recto_background: colors.background,
      recto_text: colors.text,
    });
  });
});

describe('manifest', () => {
  it('requests only the camera, sensor and network permissions', () => {
    const requestedPermissions = findElements(MANIFEST_PATH, 'uses-permission')
      .filter(element => element.getAttribute('tools:node') !== 'remove')
      .map(element => element.getAttribute('android:name'));

    expect(requestedPermissions).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.CAMERA',
      'android.permission.HIGH_SAMPLING_RATE_SENSORS',
      'android.permission.INTERNET',
    ]);
  });

  it.each(findMatches(readLibraryManifests(), PERMISSION_PATTERN))(
    'requests or removes the library permission %s',
    permission => {
      expect(
        findMatches(readText(MANIFEST_PATH), PERMISSION_PATTERN),
      ).toContain(permission);
    },
  );

  it('requires no hardware feature', () => {
    const requiredValues = findElements(MANIFEST_PATH, 'uses-feature').map(
      element => element.getAttribute('android:required'),
    );

    expect(new Set(requiredValues)).toEqual(new Set(['false']));
  });

  it('declares ARCore as optional', () => {
    const arCore = findElements(MANIFEST_PATH, 'meta-data').find(
      element => element.getAttribute('android:name') === 'com.google.ar.core',
    );

    expect(arCore.getAttribute('android:value')).toBe('optional');
  });

  it('allows cleartext traffic only on loopback', () => {
    const configPath = `${SOURCE_SET}/res/xml/network_security_config.xml`;

    const [baseConfig] = findElements(configPath, 'base-config');
    const domains = findElements(configPath, 'domain').map(
      element => element.textContent,
    );

    expect(baseConfig.getAttribute('cleartextTrafficPermitted')).toBe('false');
    expect(domains).toEqual(['localhost', '127.0.0.1']);
  });
});
