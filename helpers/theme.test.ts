import {wcagContrast} from 'culori';
import {DARK_THEME, LIGHT_THEME} from './theme';

const TEXT_ROLES = [
  'text',
  'textSecondary',
  'accent',
  'danger',
  'success',
  'warning',
];

describe.each([LIGHT_THEME, DARK_THEME])('$name theme', ({colors}) => {
  describe.each(['background', 'surface', 'surfaceRaised'])(
    'on %s',
    surfaceRole => {
      it.each(TEXT_ROLES)('%s meets WCAG AA', textRole => {
        expect(
          wcagContrast(colors[textRole], colors[surfaceRole]),
        ).toBeGreaterThanOrEqual(4.5);
      });
    },
  );
});
