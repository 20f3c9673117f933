import {encodeCsv} from './encodeCsv';

it.each([
  ['Łő ⅛', 'Łő ⅛'],
  ['Oil, "wet"', '"Oil, ""wet"""'],
  ['=1+1', `"'=1+1"`],
  [' @SUM(A1)\nsecond line', `"' @SUM(A1)\nsecond line"`],
  [-5, '-5'],
  [null, ''],
])('writes the cell %j as %s', (cell, expected) => {
  const csv = Buffer.from(encodeCsv(['A', 'B'], [[cell, 1]])).toString();

  expect(csv).toBe(`\ufeffA,B\r\n${expected},1\r\n`);
});
