import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useNow } from '../../../hooks/useNow';
import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../hooks/useWording';
import { MINUTE_MS } from '../../../lib/measures';
import { etaReadout } from '../../../presenters/readouts';
import { Instrument } from './Instrument';
import type { InstrumentProps } from './props';

export function WaypointFigures({ large, onPress }: InstrumentProps): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const now = useNow(MINUTE_MS);
  const { guidance, goTo } = useStore(useServices().helm.state);
  const distance = goTo ? format.shortDistance : format.distance;
  const run = guidance && guidance.toWaypoint;
  const shared = { size: large ? 'lg' : 'md', onPress } as const;
  return (
    <>
      <Instrument
        {...shared}
        label="BRG"
        term={t('settings.help.terms.brg.name')}
        reading={format.bearing(guidance && guidance.bearingDeg)}
        testID="helm-brg"
      />
      <Instrument
        {...shared}
        label="DTW"
        term={t('settings.help.terms.dtw.name')}
        reading={distance(run && run.distanceNm)}
        testID="helm-dtw"
      />
      <Instrument
        {...shared}
        label="TTG"
        term={t('settings.help.terms.ttg.name')}
        reading={format.duration(run && run.ttgMs)}
        testID="helm-ttg"
      />
      <Instrument
        {...shared}
        label="ETA"
        term={t('settings.help.terms.eta.name')}
        reading={etaReadout(run && run.eta, now, wording)}
        testID="helm-eta"
      />
    </>
  );
}
