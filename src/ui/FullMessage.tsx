import type { ComponentProps, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useTheme } from '../theme';
import { EmptyState } from '.';

type Props = ComponentProps<typeof EmptyState>;

/** Stands in the place of a view that cannot be shown. */
export function FullMessage(props: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <ScrollView style={{ backgroundColor: colors.background }} contentContainerStyle={styles.body}>
      <EmptyState {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ body: { flexGrow: 1 } });
