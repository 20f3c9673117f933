import type {TextStyle} from '../text/types';

const TEXT_GRAY = 0.08;
const SECONDARY_GRAY = 0.4;

export const PAGE_MARGIN_PT = 56;

export const TEXT_STYLES = {
  display: {
    fontName: 'SourceSerif4-Regular',
    fontSize: 28,
    lineHeight: 35,
    gray: TEXT_GRAY,
  },
  title: {
    fontName: 'SourceSerif4-Regular',
    fontSize: 22,
    lineHeight: 29,
    gray: TEXT_GRAY,
  },
  artist: {
    fontName: 'Inter-SemiBold',
    fontSize: 11.5,
    lineHeight: 16,
    gray: TEXT_GRAY,
  },
  body: {
    fontName: 'SourceSerif4-Regular',
    fontSize: 11,
    lineHeight: 16.5,
    gray: TEXT_GRAY,
  },
  value: {
    fontName: 'Inter-Regular',
    fontSize: 9.5,
    lineHeight: 13,
    gray: TEXT_GRAY,
  },
  secondary: {
    fontName: 'Inter-Regular',
    fontSize: 9.5,
    lineHeight: 13,
    gray: SECONDARY_GRAY,
  },
  footnote: {
    fontName: 'Inter-Regular',
    fontSize: 8,
    lineHeight: 11,
    gray: SECONDARY_GRAY,
  },
  overline: {
    fontName: 'Inter-Regular',
    fontSize: 7.5,
    lineHeight: 11,
    gray: SECONDARY_GRAY,
    letterSpacing: 1.1,
  },
} satisfies Record<string, TextStyle>;

export const STROKES = {
  dark: {type: 'stroke', lineWidth: 0.75, gray: TEXT_GRAY},
  light: {type: 'stroke', lineWidth: 0.5, gray: 0.82},
} as const;
