export { iconSize, radius, space, touch, widths } from './metrics';
export type { ChartColors, ColorName, PaletteName } from './palettes';
export { ThemeProvider, useTheme } from './ThemeProvider';
export {
  figureStyles,
  fonts,
  MAX_FONT_SCALE,
  textStyles,
  type FigureSize,
  type TextVariant,
} from './typography';
export { useAppFonts } from './useAppFonts';
