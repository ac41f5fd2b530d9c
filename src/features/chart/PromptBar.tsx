import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { space, useTheme, widths } from '../../theme';
import { Button } from '../../ui';
import type { Answer } from './ChartPrompt';
import { PromptWords } from './PromptWords';

/** Three answers share a line on a small phone, and the longest word still fits. */
const ANSWER_WIDTH = 100;

type Props = {
  title: string;
  text: string | null;
  main: Answer;
  others: Answer[];
  testID: string;
};

/** A question that the app raises. It has its own room under the chart, so it covers nothing. */
export function PromptBar({ title, text, main, others, testID }: Props): ReactNode {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const ground = { backgroundColor: colors.background, borderColor: colors.line };
  const answer = [styles.answer, { flexBasis: ANSWER_WIDTH * fontScale }];
  return (
    <View testID={testID} style={[styles.bar, ground]}>
      <PromptWords title={title} text={text} style={styles.words} />
      <View style={styles.answers}>
        {others.map((other) => (
          <Button
            key={other.label}
            {...other}
            hurried
            variant="secondary"
            style={[answer, { backgroundColor: colors.surface }]}
          />
        ))}
        <Button {...main} hurried style={answer} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    padding: space.sm,
    borderTopWidth: 1,
  },
  words: { flexGrow: 8, flexShrink: 1, flexBasis: widths.dialog / 2, paddingHorizontal: space.xs },
  answers: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: widths.dialog,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.xs,
  },
  answer: { flexGrow: 1, paddingHorizontal: space.xs },
});
