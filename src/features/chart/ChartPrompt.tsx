import { use, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space, widths } from '../../theme';
import { Button, Card, Columns } from '../../ui';
import { FooterHeight } from './ChartFooter';
import { PromptWords } from './PromptWords';

export type Answer = Pick<ComponentProps<typeof Button>, 'label' | 'onPress' | 'disabled'>;

type Props = {
  title: string;
  text: string | null;
  main: Answer;
  other: Answer | null;
  testID: string;
};

/** A question over the bottom of a chart. The chart can still be used. */
export function ChartPrompt({ title, text, main, other, testID }: Props): ReactNode {
  const footerHeight = use(FooterHeight)?.[0];
  return (
    <View style={[styles.place, { marginBottom: footerHeight }]}>
      <Card testID={testID} style={styles.card}>
        <PromptWords title={title} text={text} />
        <Columns minWidth={96}>
          {other && <Button {...other} hurried variant="secondary" style={styles.answer} />}
          <Button {...main} hurried style={styles.answer} />
        </Columns>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    // Clear of the chart's attribution, which must stay in view.
    bottom: space.xxl,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  card: { width: '100%', maxWidth: widths.sidePane, padding: space.md, gap: space.sm },
  answer: { flexGrow: 1, paddingHorizontal: space.sm },
});
