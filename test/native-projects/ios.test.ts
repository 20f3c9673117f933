import {accessSync, constants, existsSync} from 'node:fs';
import path from 'node:path';
import {project as createProject} from 'xcode';
import {version} from '../../package.json';
import bundledFonts from '../../services/native/bundledFonts.json';
import {
  findMatches,
  listFiles,
  readPlist,
  readText,
  readXml,
  resolveProjectPath,
} from './projectFiles';

const PROJECT_PATH = 'ios/Recto.xcodeproj/project.pbxproj';
const ASSET_CATALOG = 'ios/Recto/Images.xcassets';

const sections = createProject(resolveProjectPath(PROJECT_PATH)).parseSync()
  .hash.project.objects;
const objectsById = Object.assign({}, ...Object.values(sections));
const infoPlist = readPlist('ios/Recto/Info.plist');
const fontPaths = Object.values(bundledFonts).map(
  sourcePath => `node_modules/${sourcePath}`,
);

function findObjects(type) {
  return Object.values(objectsById).filter(object => object.isa === type);
}

/** The parser keeps the quotes around a value. */
function getReferencePath(fileReference) {
  return path.join('ios', fileReference.path.replaceAll('"', ''));
}

/** `pod install` adds references to files that it generates. */
function isOwnFile(filePath) {
  return /^(ios\/Recto|node_modules)\//.test(filePath);
}

function listBuildPhasePaths(phaseType) {
  const [phase] = findObjects(phaseType);
  return phase.files
    .map(({value: buildFileId}) => objectsById[buildFileId])
    .map(buildFile => getReferencePath(objectsById[buildFile.fileRef]))
    .filter(isOwnFile)
    .sort();
}

describe('Xcode project', () => {
  it('defines every object that it references', () => {
    const objectIds = findMatches(
      readText(PROJECT_PATH),
      /\b([0-9A-F]{24})\b/g,
    );

    expect(objectIds.filter(id => !objectsById[id])).toEqual([]);
  });

  it.each(
    findObjects('PBXFileReference').map(getReferencePath).filter(isOwnFile),
  )('references the existing file %s', filePath => {
    expect(existsSync(resolveProjectPath(filePath))).toBe(true);
  });

  it('compiles every source file', () => {
    const sourcePaths = listFiles('ios/Recto').filter(filePath =>
      /\.(m|mm|swift)$/.test(filePath),
    );

    expect(listBuildPhasePaths('PBXSourcesBuildPhase')).toEqual(
      sourcePaths.sort(),
    );
  });

  it('bundles every resource and font', () => {
    const resourcePaths = listFiles('ios/Recto').filter(filePath =>
      /\.(storyboard|xcprivacy)$/.test(filePath),
    );

    expect(listBuildPhasePaths('PBXResourcesBuildPhase')).toEqual(
      [ASSET_CATALOG, ...resourcePaths, ...fontPaths].sort(),
    );
  });

  it.each(findMatches(readText(PROJECT_PATH), /(build-phases\/[\w-]+\.sh)/g))(
    'can execute %s',
    scriptPath => {
      expect(() =>
        accessSync(resolveProjectPath('ios', scriptPath), constants.X_OK),
      ).not.toThrow();
    },
  );

  it.each([
    ['PRODUCT_BUNDLE_IDENTIFIER', 'app.recto'],
    ['MARKETING_VERSION', version],
  ])('sets %s to %s in every configuration', (setting, expectedValue) => {
    const values = findMatches(
      readText(PROJECT_PATH),
      new RegExp(`${setting} = (.+);`, 'g'),
    );

    expect(values).toEqual([expectedValue]);
  });
});

describe('files', () => {
  it.each([
    'ios/Recto/Info.plist',
    'ios/Recto/LaunchScreen.storyboard',
    'ios/Recto/PrivacyInfo.xcprivacy',
    'ios/Recto.xcodeproj/xcshareddata/xcschemes/Recto.xcscheme',
  ])('%s is well-formed', filePath => {
    expect(() => readXml(filePath)).not.toThrow();
  });

  it('lists exactly the images that the asset catalog contains', () => {
    const filePaths = listFiles(ASSET_CATALOG);

    const listedPaths = filePaths
      .filter(filePath => filePath.endsWith('.json'))
      .flatMap(contentsPath => {
        const {images = []} = JSON.parse(readText(contentsPath));
        return images.map(image =>
          path.join(contentsPath, '..', image.filename),
        );
      });

    expect(listedPaths.sort()).toEqual(
      filePaths.filter(filePath => filePath.endsWith('.png')).sort(),
    );
  });

  it('declares no tracking in the privacy manifest', () => {
    expect(readPlist('ios/Recto/PrivacyInfo.xcprivacy').NSPrivacyTracking).toBe(
      false,
    );
  });
});

describe('Info.plist', () => {
  it('registers every font', () => {
    expect(infoPlist.UIAppFonts).toEqual(
      fontPaths.map(fontPath => path.basename(fontPath)),
    );
  });

  it.each(['Camera', 'Motion', 'PhotoLibrary', 'PhotoLibraryAdd'])(
    'states the purpose of %s access',
    resourceName => {
      expect(infoPlist[`NS${resourceName}UsageDescription`]).toMatch(
        /^Recto .+\.$/,
      );
    },
  );

  it('adopts the scene life cycle', () => {
    const {UISceneConfigurations} = infoPlist.UIApplicationSceneManifest;

    expect(
      UISceneConfigurations.UIWindowSceneSessionRoleApplication,
    ).toMatchObject([
      {UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate'},
    ]);
  });

  it('lets each screen style the status bar', () => {
    expect(infoPlist.UIViewControllerBasedStatusBarAppearance).toBe(true);
  });

  it('allows cleartext traffic only on loopback', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSExceptionDomains: {
        '127.0.0.1': {NSExceptionAllowsInsecureHTTPLoads: true},
        localhost: {NSExceptionAllowsInsecureHTTPLoads: true},
      },
    });
  });
});
