import type { ReactNode } from 'react';

import type { Track } from '../../../../contract/records';
import { useNow } from '../../../hooks/useNow';
import { useWording } from '../../../hooks/useWording';
import { Button, Card, Columns, Figure, Sheet, Text } from '../../../ui';
import { useEndTrack } from '../useEndTrack';

type Props = { track: Track; distanceNm: number; onClose: () => void };

export function TrackSheet({ track, distanceNm, onClose }: Props): ReactNode {
  const { t, format } = useWording();
  const endTrack = useEndTrack();
  const elapsedMs = useNow() - Date.parse(track.startedAt);

  function end(): void {
    onClose();
    endTrack();
  }

  return (
    <Sheet
      title={t('cockpit.track.title')}
      onClose={onClose}
      footer={<Button label={t('cockpit.track.end')} icon="stop" onPress={end} />}
    >
      <Card>
        <Columns minWidth={120}>
          <Figure label={t('cockpit.distance')} {...format.distance(distanceNm)} />
          <Figure label={t('cockpit.track.duration')} {...format.duration(elapsedMs)} />
        </Columns>
      </Card>
      <Text variant="caption" color="muted">
        {t('cockpit.track.goesOn')}
      </Text>
    </Sheet>
  );
}
