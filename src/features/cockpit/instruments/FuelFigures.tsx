import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../hooks/useWording';
import { fuelOutlook } from '../../../lib/fuel/needed';
import { isLowFuel } from '../../../lib/fuel/tank';
import { Gauge } from '../../../ui';
import { outlookColor, restReadout } from '../fuelReadouts';
import { Instrument } from './Instrument';
import type { InstrumentProps } from './props';
import { WarningSign } from './WarningSign';

export function FuelFigures({ large, onPress }: InstrumentProps): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const services = useServices();
  const fuel = useStore(services.fuel.state);
  const toGoNm = useStore(
    services.helm.state,
    ({ guidance }) => guidance && guidance.toDestination.distanceNm,
  );
  const { share, rateLph, beyondCurve } = fuel;
  const outlook = fuelOutlook(toGoNm, fuel);
  const restColor = isLowFuel(share) ? 'port' : outlookColor(outlook);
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
        sign={restColor && <WarningSign color={restColor} />}
        term={t('settings.help.terms.rest.name')}
        reading={restReadout(fuel, outlook, large, wording)}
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
