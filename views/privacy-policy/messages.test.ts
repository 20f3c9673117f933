import {readFileSync} from 'node:fs';
import {messages} from './messages';

it('has the same text as PRIVACY-POLICY.md', () => {
  const markdown = readFileSync(`${__dirname}/../../PRIVACY-POLICY.md`, 'utf8');
  const paragraphs = markdown.replace(/^#+ /gm, '').trim().split('\n\n');

  expect(
    Object.values(messages).map(message => message.defaultMessage),
  ).toEqual(paragraphs);
});
