import { StyleSheet } from 'react-native';

import { radius } from '../theme';

/** Draws a card row by row, as a virtualised list has no one view around its rows. */
export const cardSlices = StyleSheet.create({
  each: { borderWidth: 1, borderTopWidth: 0 },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.md, borderTopRightRadius: radius.md },
  last: { borderBottomLeftRadius: radius.md, borderBottomRightRadius: radius.md },
});
