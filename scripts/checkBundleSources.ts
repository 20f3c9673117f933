const ENTRY_SOURCE = '/index.js';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(bench|dev|scripts|test)\//;

/** Throws if the `sources` of a release bundle's source map include development code. */
export function checkBundleSources(sources: string[]): void {
  // Expo writes project-relative paths with a leading slash. The pattern would miss any other format.
  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(`Expected "${ENTRY_SOURCE}" in the bundle's sources`);
  }

  const developmentSources = sources.filter(source =>
    DEVELOPMENT_SOURCE_PATTERN.test(source),
  );
  if (developmentSources.length > 0) {
    throw new Error(
      `The bundle contains development modules: ${developmentSources.join(', ')}`,
    );
  }
}
