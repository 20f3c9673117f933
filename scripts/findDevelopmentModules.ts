import path from 'node:path';

const DEVELOPMENT_DIRECTORIES = ['bench', 'dev', 'scripts', 'test'];

/** Returns the project-relative paths of those absolute `modulePaths` that must not ship. */
export function findDevelopmentModules(
  modulePaths: string[],
  projectRoot: string,
): string[] {
  return modulePaths
    .map(modulePath => path.relative(projectRoot, modulePath))
    .filter(relativePath =>
      DEVELOPMENT_DIRECTORIES.includes(relativePath.split(path.sep)[0]),
    );
}
