import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useNow } from '../../../hooks/useNow';
import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../hooks/useWording';
import { fuelOutlook } from '../../../lib/fuel/needed';
import { LOW_FUEL_SHARE } from '../../../lib/fuel/tank';
import { MINUTE_MS } from '../../../lib/measures';
import type { Run } from '../../../lib/route/guidance';
import { etaReadout } from '../../../presenters/readouts';
import { Card, Columns, Figure, Note, Text } from '../../../ui';
import { outlookColor, shortfallReadout } from '../fuelReadouts';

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
  const fuel = useStore(useServices().fuel.state);
  const runNm = run && run.distanceNm;
  const distance = closeRange ? format.shortDistance(runNm) : format.distance(runNm);
  const outlook = fuelOutlook(runNm, fuel);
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
        <View>
          <Figure
            size="sm"
            label={t('cockpit.fuel')}
            spokenLabel={t('cockpit.terms.fuelNeeded')}
            {...format.volume(outlook && outlook.neededL)}
            color={outlookColor(outlook)}
          />
          {outlook && (
            <Text variant="caption" color="muted">
              {t('vessel.atSpeed', { speed: format.speed(fuel.rangeSpeedKn).text })}
            </Text>
          )}
        </View>
      </Columns>
      {outlook && outlook.shortL > 0 && (
        <Note
          tone={outlook.warning ? 'warning' : 'info'}
          text={t('cockpit.passage.runsDry', { volume: shortfallReadout(outlook, wording).text })}
        />
      )}
      {outlook?.warning === 'low' && (
        <Note
          tone="warning"
          text={t('cockpit.passage.runsLow', { share: format.percent(LOW_FUEL_SHARE * 100).text })}
        />
      )}
    </Card>
  );
}
