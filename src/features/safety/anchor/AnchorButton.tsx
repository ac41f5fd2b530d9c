import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../hooks/useWording';
import { Button, ConfirmSheet } from '../../../ui';

/** Starts the watch, or ends it after a question. */
export function AnchorButton(): ReactNode {
  const { t } = useWording();
  const { anchor, position } = useServices();
  const running = useStore(anchor.state, ({ point }) => point !== null);
  const live = useStore(position.state, (state) => state.live);
  const [asking, setAsking] = useState(false);

  if (!running)
    return (
      <Button
        icon="anchor"
        label={t('anchor.start')}
        disabled={!live}
        onPress={anchor.start}
        testID="anchor-start"
      />
    );
  return (
    <>
      <Button variant="secondary" label={t('anchor.end.open')} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmSheet
          destructive
          title={t('anchor.end.title')}
          text={t('anchor.end.text')}
          confirmLabel={t('anchor.end.confirm')}
          onConfirm={anchor.end}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
