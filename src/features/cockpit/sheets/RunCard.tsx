import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useNow } from '../../../hooks/useNow';
import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../hooks/useWording';
import { fuelNeededL } from '../../../lib/fuel/needed';
import { MINUTE_MS } from '../../../lib/measures';
import type { Run } from '../../../lib/route/guidance';
import { Card, Columns, Figure, Note, Text } from '../../../ui';
import { etaReadout } from '../readouts';

type Props = {
  title: string;
  run: Run | null;
  /** Gives short distances in metres or feet. */
  closeRange?: boolean;
  testID: string;
};

/** How far it is to a waypoint, when the boat gets there, and the fuel that takes. */
export function RunCard({ title, run, closeRange, testID }: Props): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const now = useNow(MINUTE_MS);
  const { tank, litresPerNm } = useStore(useServices().fuel.state);
  const runNm = run && run.distanceNm;
  const distance = closeRange ? format.shortDistance(runNm) : format.distance(runNm);
  const neededL = fuelNeededL(runNm, litresPerNm);
  const runsDry = tank !== null && neededL !== null && neededL > tank.levelL;
  return (
    <Card testID={testID}>
      <Text role="heading" aria-level={2} variant="strong">
        {title}
      </Text>
      <Columns minWidth={88}>
        <Figure size="sm" label={t('cockpit.distance')} {...distance} />
        <Figure
          size="sm"
          label="ETA"
          spokenLabel={t('settings.help.terms.eta.name')}
          {...etaReadout(run && run.eta, now, wording)}
        />
        <Figure
          size="sm"
          label={t('cockpit.fuel')}
          spokenLabel={t('cockpit.terms.fuelNeeded')}
          {...format.volume(neededL)}
          color={runsDry ? 'port' : undefined}
        />
      </Columns>
      {runsDry && <Note tone="warning" text={t('cockpit.passage.runsDry')} />}
    </Card>
  );
}
