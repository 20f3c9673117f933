import {formatRecoveryKey, isRecoveryKey} from './recoveryKey';

const RECOVERY_KEY = '01ABC-DEFGH-JKMNP-QRSTV-WXYZ2-34561';

it.each([
  ['lowercase with spaces', ' 01abc defgh jkmnp\nqrstv wxyz2 34561 '],
  ['typographic dashes', '01ABC–DEFGH—JKMNP‑QRSTV-WXYZ2-34561'],
  ['letters for digits', 'OIABC-DEFGH-JKMNP-QRSTV-WXYZ2-3456l'],
])('reads a key typed with %s', (_name, text) => {
  expect(formatRecoveryKey(text)).toBe(RECOVERY_KEY);
});

it.each([
  RECOVERY_KEY.slice(1),
  `${RECOVERY_KEY}7`,
  RECOVERY_KEY.replace('A', '?'),
])('refuses %s', text => {
  expect(isRecoveryKey(text)).toBe(false);
});
