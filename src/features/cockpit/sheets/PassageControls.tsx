import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../hooks/useWording';
import { stepIndex, type Passage } from '../../../lib/route/passage';
import { space } from '../../../theme';
import { Button, Columns } from '../../../ui';
import { useStopRoute } from '../useStopRoute';

type Props = { passage: Passage; onDone: () => void };

/** Each control also closes the sheet, so that the helm sees the new course at once. */
export function PassageControls({ passage, onDone }: Props): ReactNode {
  const { t } = useWording();
  const { helm } = useServices();
  const stop = useStopRoute();

  const closing = (action: () => void) => (): void => {
    onDone();
    action();
  };

  return (
    <>
      <Columns minWidth={110}>
        <Button
          hurried
          variant="secondary"
          label={t('cockpit.passage.previous')}
          disabled={stepIndex(passage, -1) === null}
          onPress={closing(() => helm.step(-1))}
          style={styles.control}
        />
        <Button
          hurried
          label={t('cockpit.passage.next')}
          disabled={stepIndex(passage, 1) === null}
          onPress={closing(() => helm.step(1))}
          style={styles.control}
        />
      </Columns>
      <Columns minWidth={110}>
        <Button
          variant="secondary"
          label={t('cockpit.passage.rejoin')}
          onPress={closing(helm.rejoin)}
          style={styles.control}
        />
        <Button
          variant="secondary"
          label={t('cockpit.passage.stop')}
          onPress={closing(stop)}
          style={styles.control}
        />
      </Columns>
    </>
  );
}

const styles = StyleSheet.create({ control: { flexGrow: 1, paddingHorizontal: space.xs } });
