import type { ReactNode } from 'react';

import { useWording } from '../../../hooks/useWording';
import type { Update } from '../../../lib/gpx/updates';
import { updateName, updateText } from '../../../presenters/gpxText';
import { Card, Row, SwitchRow } from '../../../ui';

const MAX_ROWS = 30;

type Props = { updates: Update[]; chosen: Update[]; onChange: (chosen: Update[]) => void };

/** What is stored already but differs in the file, each with a switch to take the file's version. */
export function UpdatesCard({ updates, chosen, onChange }: Props): ReactNode {
  const wording = useWording();
  const { t } = wording;
  if (updates.length === 0) return null;
  const count = updates.length - MAX_ROWS;
  return (
    <Card list title={t('gpx.update.title')}>
      {updates.length > 1 && (
        <SwitchRow
          title={t('gpx.update.all')}
          value={chosen.length === updates.length}
          onChange={(on) => onChange(on ? updates : [])}
        />
      )}
      {updates.slice(0, MAX_ROWS).map((update) => (
        <SwitchRow
          key={update.stored.id}
          title={updateName(update, wording)}
          subtitle={updateText(update, wording)}
          value={chosen.includes(update)}
          onChange={(on) =>
            onChange(on ? [...chosen, update] : chosen.filter((each) => each !== update))
          }
        />
      ))}
      {count > 0 && <Row color="muted" title={t('gpx.more', { count })} />}
    </Card>
  );
}
