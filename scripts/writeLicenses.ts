import {readdirSync, readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {dependencies} from '../package.json';

const PROJECT_DIRECTORY = join(__dirname, '..');

/** Joins the lines of each paragraph, so that the text wraps to the screen. */
function unwrapParagraphs(text: string): string {
  return text
    .trim()
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.trim().replace(/\s+/g, ' '))
    .join('\n\n');
}

const libraries = Object.keys(dependencies).map(name => {
  const directory = join(PROJECT_DIRECTORY, 'node_modules', name);
  const readText = (fileName: string): string =>
    readFileSync(join(directory, fileName), 'utf8');
  const noticeFileNames = readdirSync(directory).filter(fileName =>
    /^licen[cs]e/i.test(fileName),
  );
  return {
    name,
    license: JSON.parse(readText('package.json')).license,
    notice: unwrapParagraphs(noticeFileNames.map(readText).join('\n\n')),
  };
});

writeFileSync(
  join(PROJECT_DIRECTORY, 'views/licenses/licenses.json'),
  `${JSON.stringify(libraries, null, 2)}\n`,
);
