import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../hooks/useWording';
import { space } from '../../../theme';
import { Button, Columns, Divider, Text } from '../../../ui';
import type { CircleDraft } from './useCircleDraft';

type Props = { draft: CircleDraft };

/** Says what would change in the running watch, and asks for the confirming tap. */
export function ChangeQuestion({ draft }: Props): ReactNode {
  const { t, format } = useWording();
  const radiusM = useStore(useServices().anchor.state, (state) => state.radiusM);
  const length = (metres: number): string => format.length(metres).text;
  const questions = [
    draft.radiusM !== radiusM &&
      t('anchor.change.radius', { from: length(radiusM), to: length(draft.radiusM) }),
    draft.movedM > 0 && t('anchor.change.point', { distance: length(draft.movedM) }),
  ];
  return (
    <View testID="anchor-change" style={styles.question}>
      <Divider />
      <Text variant="strong" aria-live="polite">
        {questions.filter(Boolean).join('\n')}
      </Text>
      <Columns>
        <Button variant="secondary" label={t('common.cancel')} onPress={draft.discard} />
        <Button label={t('anchor.change.apply')} onPress={draft.apply} />
      </Columns>
    </View>
  );
}

const styles = StyleSheet.create({
  // Its line is the edge that the cards scroll under.
  question: { gap: space.sm, marginTop: -space.md },
});
