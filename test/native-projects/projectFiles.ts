import {DOMParser, onWarningStopParsing} from '@xmldom/xmldom';
import {readdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';
import {parse as parsePlist} from 'plist';

export function resolveProjectPath(...segments) {
  return path.resolve(__dirname, '../..', ...segments);
}

export function readText(filePath) {
  return readFileSync(resolveProjectPath(filePath), 'utf8');
}

/** Throws unless the file is well-formed. */
export function readXml(filePath) {
  const parser = new DOMParser({onError: onWarningStopParsing});
  return parser.parseFromString(readText(filePath), 'text/xml');
}

export function readPlist(filePath) {
  return parsePlist(readText(filePath));
}

/** Lists recursively, without hidden files. Paths start with `directory`. */
export function listFiles(directory) {
  return readdirSync(resolveProjectPath(directory), {recursive: true})
    .map(name => path.join(directory, name))
    .filter(filePath => !path.basename(filePath).startsWith('.'))
    .filter(filePath => statSync(resolveProjectPath(filePath)).isFile());
}

/** Returns the distinct values of the first capture group. */
export function findMatches(text, pattern) {
  return [...new Set(Array.from(text.matchAll(pattern), match => match[1]))];
}
