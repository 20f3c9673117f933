import {formatWorkCode, parseWorkCode} from './workCode';

const ID = '7f3a9c1e-52b4-4d08-9e61-0a2b4c6d8e10';

it('formats the ID, inventory number and title', () => {
  const code = formatWorkCode({
    id: ID,
    inventoryNumber: 'INV-2026-0014',
    title: 'Iris',
  });

  expect(code).toBe(`work:${ID}|inv:INV-2026-0014|title:Iris`);
});

it.each([
  ['no inventory number', null, 'Iris'],
  ['separators in the title', 'A-1', 'a|inv:b|title:c|work:d'],
  ['Chinese and emoji', 'A-1', '黄昏 🌅'],
])('parses a code with %s', (_, inventoryNumber, title) => {
  const fields = {id: ID, inventoryNumber, title};

  expect(parseWorkCode(formatWorkCode(fields))).toEqual(fields);
});

it.each(['', 'https://example.com/work:1|inv:|title:a', 'work:', `work:${ID}`])(
  'rejects the foreign code %j',
  text => {
    expect(parseWorkCode(text)).toBeNull();
  },
);
