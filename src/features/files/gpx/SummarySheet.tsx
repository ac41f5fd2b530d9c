import { useState, type ReactNode } from 'react';

import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../hooks/useWording';
import { countPlanned, KINDS, withoutKnown, type Plan } from '../../../lib/gpx/plan';
import { problemTexts } from '../../../presenters/gpxText';
import { Button, Card, Note, Sheet, SwitchRow, Text, useToast } from '../../../ui';
import { PlannedCard } from './PlannedCard';

type Props = { fileName: string; plan: Plan };

export function SummarySheet({ fileName, plan }: Props): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const { add, close } = useServices().gpxImport;
  const toast = useToast();
  const [skipKnown, setSkipKnown] = useState(true);
  const fresh = withoutKnown(plan);
  const knownCount = countPlanned(plan) - countPlanned(fresh);
  const chosen = skipKnown ? fresh : plan;
  const count = countPlanned(chosen);

  async function addChosen(): Promise<void> {
    if (await add(chosen)) toast({ text: t('gpx.added', { count }) });
  }

  return (
    <Sheet
      title={t('gpx.import')}
      onClose={close}
      footer={
        <>
          {count > 0 && <Button label={t('gpx.add', { count })} onPress={addChosen} />}
          <Button variant="secondary" label={t('common.cancel')} onPress={close} />
        </>
      }
    >
      <Text color="muted">{fileName}</Text>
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
      {count === 0 && <Note text={t('gpx.nothingNew')} />}
      {KINDS.map((kind) => (
        <PlannedCard key={kind} kind={kind} items={chosen[kind]} />
      ))}
    </Sheet>
  );
}
