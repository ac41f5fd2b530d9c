import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { space } from '../theme';

type Props = {
  /** A column that would be narrower than this moves to the next line. */
  minWidth?: number;
  children: ReactNode;
};

/** Sets buttons, fields, figures or cards side by side in equal widths, as far as they fit. */
export function Columns({ minWidth = 136, children }: Props): ReactNode {
  const { fontScale } = useWindowDimensions();
  const column = [styles.column, { flexBasis: minWidth * fontScale }];
  return (
    <View style={styles.columns}>
      {Children.map(children, (child) => child && <View style={column}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  column: { flexGrow: 1, flexShrink: 1, gap: space.md },
});
