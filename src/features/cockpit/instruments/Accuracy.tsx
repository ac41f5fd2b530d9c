import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useNow } from '../../../hooks/useNow';
import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../hooks/useWording';
import { isPoor } from '../../../lib/fix';
import { accuracyReadout } from '../../../presenters/readouts';
import { Instrument } from './Instrument';
import type { InstrumentProps } from './props';
import { WarningSign } from './WarningSign';

const WIDTH = 68;
const LARGE_WIDTH = 80;

/** How good the position is, or once it is stale, how old. */
export function Accuracy({ large, onPress }: InstrumentProps): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const { fix, live } = useStore(useServices().position.state);
  const now = useNow();
  const poor = fix !== null && isPoor(fix);
  const width = large ? LARGE_WIDTH : WIDTH;
  const shared = { size: 'xs', width, onPress, testID: 'helm-gps' } as const;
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
      sign={poor && <WarningSign color="warning" />}
      term={t(poor ? 'cockpit.terms.gpsPoor' : 'settings.help.terms.gps.name')}
      reading={fix ? accuracyReadout(fix, wording) : format.length(null)}
      color={poor ? 'warning' : undefined}
    />
  );
}
