import type { TextStyle } from 'react-native';

/** One family for each weight: Android cannot pick a weight within a font loaded at run time. */
export const fonts = {
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  figures: 'BarlowSemiCondensed_600SemiBold',
} as const;

export const textStyles = {
  title: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 21 },
  captionStrong: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  /** For tabs, axes and units, whose case must not change. */
  small: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: fonts.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.3,
    textTransform: 'uppercase',
  },
  largeLabel: {
    fontFamily: fonts.semibold,
    fontSize: 14,
    lineHeight: 18,
    letterSpacing: 0.3,
    textTransform: 'uppercase',
  },
  /** Safari zooms into a field whose text is under 16. */
  input: { fontFamily: fonts.medium, fontSize: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;

/** How far instruments follow the system's text size: they are large already, and cannot scroll. */
export const MAX_FONT_SCALE = 1.3;

function figureStyle(fontSize: number): TextStyle {
  return {
    fontFamily: fonts.figures,
    fontSize,
    lineHeight: Math.round(fontSize * 1.1),
    fontVariant: ['tabular-nums'],
  };
}

export const figureStyles = {
  xs: figureStyle(20),
  sm: figureStyle(24),
  md: figureStyle(28),
  lg: figureStyle(34),
  xl: figureStyle(52),
  xxl: figureStyle(72),
  giant: figureStyle(96),
};

export type FigureSize = keyof typeof figureStyles;
