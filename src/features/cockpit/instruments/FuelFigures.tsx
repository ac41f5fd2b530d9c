import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../hooks/useWording';
import type { Quantity } from '../../../i18n/format/quantity';
import { joined } from '../../../i18n/joined';
import type { Wording } from '../../../i18n/wording';
import { isLowFuel, levelPercent } from '../../../lib/fuel/tank';
import type { FuelState } from '../../../services/fuel';
import { Gauge } from '../../../ui';
import { Instrument } from './Instrument';
import type { InstrumentProps } from './props';

function restReadout(
  { vessel, tank, share, rangeNm }: FuelState,
  { t, format }: Wording,
): Quantity {
  const level = format.volume(tank && tank.levelL);
  if (share === null) {
    const invitation = t(vessel ? 'vessel.noFuel.setUp' : 'vessel.setUp');
    return { ...level, unit: `${invitation} ›`, spoken: invitation };
  }
  const percent = format.percent(levelPercent(share));
  const range = format.distance(rangeNm, 1);
  return {
    ...level,
    unit: joined(level.unit, percent.text, rangeNm !== null && range.text),
    spoken: `${level.spoken}, ${percent.spoken}. ${t('vessel.tank.range')}, ${range.spoken}`,
  };
}

export function FuelFigures({ large, onPress }: InstrumentProps): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const fuel = useStore(useServices().fuel.state);
  const { share, rateLph, beyondCurve } = fuel;
  const restColor = isLowFuel(share) ? 'port' : undefined;
  const shared = { size: large ? 'md' : 'sm', onPress } as const;
  return (
    <>
      <Instrument
        {...shared}
        label={t(beyondCurve ? 'cockpit.fuelDoubtful' : 'cockpit.fuel')}
        term={t(beyondCurve ? 'cockpit.terms.fuelDoubtful' : 'settings.help.terms.fuel.name')}
        reading={format.fuelRate(rateLph)}
        color={beyondCurve ? 'warning' : undefined}
        testID="helm-fuel"
      />
      <Instrument
        {...shared}
        label={t('cockpit.rest')}
        term={t('settings.help.terms.rest.name')}
        reading={restReadout(fuel, wording)}
        color={restColor}
        width="50%"
        testID="helm-rest"
      >
        {share !== null && (
          <Gauge fraction={share} label={t('settings.help.terms.rest.name')} color={restColor} />
        )}
      </Instrument>
    </>
  );
}
