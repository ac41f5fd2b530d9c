import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useNow } from '../../../hooks/useNow';
import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../hooks/useWording';
import { accuracyReadout } from '../readouts';
import { Instrument } from './Instrument';
import type { InstrumentProps } from './props';

/** How good the position is, or once it is stale, how old. */
export function Accuracy({ large, onPress }: InstrumentProps): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const { fix, live } = useStore(useServices().position.state);
  const now = useNow();
  const shared = { size: large ? 'md' : 'sm', onPress, testID: 'helm-gps' } as const;
  return fix && !live ? (
    <Instrument
      {...shared}
      label={t('cockpit.gpsAge')}
      term={t('cockpit.terms.gpsAge')}
      reading={format.duration(now - fix.t)}
      color="port"
    />
  ) : (
    <Instrument
      {...shared}
      label="GPS"
      term={t('settings.help.terms.gps.name')}
      reading={fix ? accuracyReadout(fix, wording) : format.length(null)}
    />
  );
}
