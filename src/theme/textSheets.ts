import { StyleSheet } from 'react-native';

import { THEMES } from './palettes';
import * as typography from './typography';

// In a browser a registered style is a class, whereas any other is compiled anew at each render.
export const textStyles = StyleSheet.create(typography.textStyles);
export const figureStyles = StyleSheet.create(typography.figureStyles);

const ALL_COLORS = Object.values(THEMES).flatMap(({ colors }) => Object.values(colors));

/** The style that writes in a colour, by that colour's value. */
export const inkStyles = StyleSheet.create(
  Object.fromEntries(ALL_COLORS.map((color) => [color, { color }])),
);
