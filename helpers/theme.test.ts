import {wcagContrast} from 'culori';
import {darkTheme, lightTheme} from './theme';

const TEXT_ROLES = [
  'text',
  'textSecondary',
  'accent',
  'danger',
  'success',
  'warning',
];

describe.each([lightTheme, darkTheme])('$name theme', ({colors}) => {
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
