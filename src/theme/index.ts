export { iconSize, radius, space, touch, widths } from './metrics';
export type { ChartColors, ColorName, PaletteName } from './palettes';
export { figureStyles, inkStyles, textStyles } from './textSheets';
export { ThemeProvider, useTheme } from './ThemeProvider';
export { fonts, MAX_FONT_SCALE, type FigureSize, type TextVariant } from './typography';
export { useAppFonts } from './useAppFonts';
