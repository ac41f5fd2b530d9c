import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radius, space, useTheme } from '../theme';
import { Divider } from './Divider';
import { Text } from './Text';

type Props = {
  title?: string;
  /** For rows: they reach the card's edges, with a line between each two. */
  list?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
};

function divided(children: ReactNode): ReactNode {
  return Children.toArray(children)
    .filter(isValidElement)
    .map((child, index) => (
      <Fragment key={child.key}>
        {index > 0 && <Divider />}
        {child}
      </Fragment>
    ));
}

export function Card({ title, list, style, testID, children }: Props): ReactNode {
  const { colors } = useTheme();
  const ground = { backgroundColor: colors.surface, borderColor: colors.line };
  return (
    <View testID={testID} style={[styles.card, ground, !list && styles.padded, style]}>
      {title ? (
        <Text
          role="heading"
          aria-level={2}
          variant="label"
          color="muted"
          style={list && styles.listTitle}
        >
          {title}
        </Text>
      ) : null}
      {list ? divided(children) : children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.md, borderWidth: 1, overflow: 'hidden' },
  padded: { padding: space.lg, gap: space.md },
  listTitle: { paddingHorizontal: space.lg, paddingTop: space.lg, paddingBottom: space.xs },
});
