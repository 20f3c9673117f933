/**
 * Bundles and compiles index.js as the release builds do, without either SDK.
 * Arguments go to Metro: `npm run bundle -- --max-workers 2`.
 */
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, rmSync, statSync} from 'node:fs';
import path from 'node:path';
import {checkBundleSources} from './checkBundleSources';

type Platform = 'android' | 'ios';

const PROJECT_ROOT = path.resolve(__dirname, '..');
const EXPO_CLI_PATH = path.join(PROJECT_ROOT, 'node_modules/expo/bin/cli');
const BYTES_PER_MEGABYTE = 1e6;

const HERMESC_EXECUTABLES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function runCommand(executable: string, commandArguments: string[]): void {
  execFileSync(executable, commandArguments, {
    cwd: PROJECT_ROOT,
    stdio: 'inherit',
  });
}

function writeBundle(platform: Platform, bundlePath: string): void {
  const options = {
    '--platform': platform,
    '--entry-file': 'index.js',
    '--dev': 'false',
    '--minify': 'false',
    '--bundle-output': bundlePath,
    '--sourcemap-output': `${bundlePath}.map`,
    '--assets-dest': path.dirname(bundlePath),
  };
  runCommand(process.execPath, [
    EXPO_CLI_PATH,
    'export:embed',
    ...Object.entries(options).flat(),
    ...process.argv.slice(2),
  ]);
}

function readBundleSources(bundlePath: string): string[] {
  return JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources;
}

function compileBundle(bundlePath: string, bytecodePath: string): void {
  const executable = HERMESC_EXECUTABLES[process.platform];
  if (!executable) {
    throw new Error(`hermesc has no build for platform "${process.platform}"`);
  }
  runCommand(
    path.join(PROJECT_ROOT, 'node_modules/hermes-compiler/hermesc', executable),
    ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath],
  );
}

function buildReleaseBundle(platform: Platform): void {
  const outputDirectory = path.join(PROJECT_ROOT, 'build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  rmSync(outputDirectory, {recursive: true, force: true});
  mkdirSync(outputDirectory, {recursive: true});

  writeBundle(platform, bundlePath);
  checkBundleSources(readBundleSources(bundlePath));
  compileBundle(bundlePath, bytecodePath);

  const sizeMegabytes = statSync(bytecodePath).size / BYTES_PER_MEGABYTE;
  console.log(`${bytecodePath}: ${sizeMegabytes.toFixed(1)} MB`);
}

buildReleaseBundle('android');
buildReleaseBundle('ios');
