import { useState, type ReactNode } from 'react';

import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../hooks/useWording';
import { countPlanned, KINDS, withoutKnown, type Plan } from '../../../lib/gpx/plan';
import type { Update } from '../../../lib/gpx/updates';
import { problemTexts } from '../../../presenters/gpxText';
import { Button, Card, Note, Sheet, SwitchRow, Text, useToast } from '../../../ui';
import { PlannedCard } from './PlannedCard';
import { UpdatesCard } from './UpdatesCard';

type Props = { fileName: string; plan: Plan };

export function SummarySheet({ fileName, plan }: Props): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const { add, close } = useServices().gpxImport;
  const toast = useToast();
  const [skipKnown, setSkipKnown] = useState(true);
  const [chosenUpdates, setChosenUpdates] = useState<Update[]>([]);
  const fresh = withoutKnown(plan);
  const knownCount = countPlanned(plan) - countPlanned(fresh);
  const chosen = skipKnown ? fresh : plan;
  const count = countPlanned(chosen);
  // Duplicates that are not skipped are added as copies, which leaves nothing to update.
  const offered = skipKnown ? plan.updates : [];
  const switchedOn = new Set(chosenUpdates);
  const updates = offered.filter((update) => switchedOn.has(update));
  const total = count + updates.length;
  const action = updates.length === 0 ? 'add' : count === 0 ? 'updateOnly' : 'addAndUpdate';

  async function addChosen(): Promise<void> {
    if (await add(chosen, updates)) toast({ text: t(`gpx.${action}Done`, { count: total }) });
  }

  return (
    <Sheet
      title={t('gpx.import')}
      onClose={close}
      footer={
        <>
          {count + offered.length > 0 && (
            <Button
              label={total > 0 ? t(`gpx.${action}`, { count: total }) : t('gpx.update.choose')}
              disabled={total === 0}
              onPress={addChosen}
            />
          )}
          <Button variant="secondary" label={t('common.cancel')} onPress={close} />
        </>
      }
    >
      {fileName ? <Text color="muted">{fileName}</Text> : null}
      {problemTexts(plan, wording).map((text, index) => (
        <Note key={index} tone="warning" text={text} />
      ))}
      {knownCount > 0 && (
        <Card list>
          <SwitchRow
            title={t('gpx.skipKnown')}
            subtitle={t('gpx.known', { count: knownCount })}
            value={skipKnown}
            onChange={setSkipKnown}
          />
        </Card>
      )}
      {count + offered.length === 0 && <Note text={t('gpx.nothingNew')} />}
      <UpdatesCard updates={offered} chosen={updates} onChange={setChosenUpdates} />
      {KINDS.map((kind) => (
        <PlannedCard key={kind} kind={kind} items={chosen[kind]} />
      ))}
    </Sheet>
  );
}
