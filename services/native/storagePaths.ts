import {Paths} from 'expo-file-system';
import {CACHE_DIRECTORY} from '../FileStorage';

const FILE_SCHEME = 'file://';
const INVALID_SEGMENTS = ['', '.', '..'];

/** Returns the percent-encoded `file://` URI of a `FileStorage` path. */
export function resolveFileUri(path: string): string {
  // expo-file-system leaves `[`, `]` and `|` unencoded, and Android's URI parser rejects them.
  const segments = path.split('/').map(encodeURIComponent);
  if (segments.some(segment => INVALID_SEGMENTS.includes(segment))) {
    throw new Error(`Expected a normalized relative path, received "${path}"`);
  }
  return segments[0] === CACHE_DIRECTORY
    ? Paths.cache.uri + segments.slice(1).join('/')
    : Paths.document.uri + segments.join('/');
}

/** Returns the unencoded absolute path of a `FileStorage` path, for libraries that take no URI. */
export function resolveAbsolutePath(path: string): string {
  return decodeURIComponent(resolveFileUri(path).slice(FILE_SCHEME.length));
}
