import type {WorkStatus} from '../catalog/types';

const lightColors = {
  background: '#FFFFFF',
  surface: '#F4F4F3',
  surfaceRaised: '#FFFFFF',
  border: '#E4E4E2',
  /** Unfilled part of a slider or toggle. */
  track: '#D2D2D0',
  text: '#141414',
  textSecondary: '#666664',
  accent: '#2440D0',
  danger: '#C22A22',
  success: '#1D7A46',
  warning: '#9A6200',
};

export type ColorRole = keyof typeof lightColors;

const darkColors: Record<ColorRole, string> = {
  background: '#121212',
  surface: '#1F1F1F',
  surfaceRaised: '#2E2E2E',
  border: '#303030',
  track: '#444444',
  text: '#F3F3F2',
  textSecondary: '#A3A3A1',
  accent: '#9DADFF',
  danger: '#FF7A70',
  success: '#55D38C',
  warning: '#FFCC4D',
};

export interface ColorTheme {
  name: 'light' | 'dark';
  colors: Record<ColorRole, string>;
}

export const LIGHT_THEME: ColorTheme = {name: 'light', colors: lightColors};
export const DARK_THEME: ColorTheme = {name: 'dark', colors: darkColors};

export type AppearanceSetting = ColorTheme['name'] | 'system';

export function resolveTheme(
  setting: AppearanceSetting,
  systemScheme: string | null | undefined,
): ColorTheme {
  const scheme = setting === 'system' ? systemScheme : setting;
  return scheme === 'dark' ? DARK_THEME : LIGHT_THEME;
}

/** Colors that are the same in both themes. */
export const fixedColors = {
  white: '#FFFFFF',
  /** Behind text that lies over the camera picture. */
  overlay: 'rgba(18, 18, 18, 0.8)',
};

export const shadows = {
  control: '0 1px 3px rgba(0, 0, 0, 0.2)',
  floating: '0 6px 16px rgba(0, 0, 0, 0.25)',
  artwork: '0 8px 16px rgba(0, 0, 0, 0.18)',
};

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  screen: 20,
  xl: 24,
  xxl: 32,
};

export const radii = {input: 12, group: 16, sheet: 24, pill: 999};

export const TOUCH_TARGET_PT = 44;
/** Forms, lists and sheets stay this narrow on a tablet. */
export const MAX_CONTENT_WIDTH_PT = 640;
/** Like the platforms' own bars, ours grow less than the content with the system's text size. */
export const MAX_BAR_FONT_SCALE = 1.3;
export const MOTION_DURATION_MS = 200;

export const typography = {
  display: {fontFamily: 'SourceSerif4-Regular', fontSize: 34, lineHeight: 40},
  title: {fontFamily: 'SourceSerif4-Regular', fontSize: 24, lineHeight: 30},
  workTitle: {fontFamily: 'SourceSerif4-Italic', fontSize: 17, lineHeight: 22},
  workTitleLarge: {
    fontFamily: 'SourceSerif4-Italic',
    fontSize: 28,
    lineHeight: 36,
  },
  workYearLarge: {
    fontFamily: 'SourceSerif4-Regular',
    fontSize: 28,
    lineHeight: 36,
  },
  headline: {fontFamily: 'Inter-SemiBold', fontSize: 16, lineHeight: 22},
  action: {fontFamily: 'Inter-Medium', fontSize: 15, lineHeight: 21},
  bodyLarge: {fontFamily: 'Inter-Regular', fontSize: 16, lineHeight: 22},
  body: {fontFamily: 'Inter-Regular', fontSize: 15, lineHeight: 21},
  label: {fontFamily: 'Inter-Medium', fontSize: 13, lineHeight: 18},
  caption: {fontFamily: 'Inter-Regular', fontSize: 13, lineHeight: 18},
  badge: {fontFamily: 'Inter-Medium', fontSize: 12, lineHeight: 16},
};

export type TextVariant = keyof typeof typography;

export function getStatusColor(
  status: WorkStatus,
  {colors}: ColorTheme,
): string {
  return {
    draft: '#9A9A98',
    in_progress: '#D99100',
    finished: colors.text,
    for_sale: '#23A05B',
    sold: '#DC3027',
    gifted: '#8A55D6',
    archived: colors.textSecondary,
  }[status];
}
