import type { ReactNode } from 'react';

import type { LatLon } from '../../../../contract/records';
import { useNow } from '../../../hooks/useNow';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { useEnterAddress } from '../../../hooks/useServer';
import { useWording } from '../../../hooks/useWording';
import { joined } from '../../../i18n/joined';
import { MINUTE_MS } from '../../../lib/measures';
import { lackText, nextTurnTexts, stationText } from '../../../presenters/tideText';
import { figureStyles } from '../../../theme';
import { Card, Note, Text } from '../../../ui';
import { SmallCurve } from '../../weather/tides/SmallCurve';
import { useBoatPlace } from '../../weather/tides/useBoatPlace';
import { useTides } from '../../weather/tides/useTides';
import type { HubEntry } from './Hub';
import { HubRow } from './HubRow';

const CURVE_HEIGHT = 72;

function WeatherLink(): ReactNode {
  const { t } = useWording();
  const { openWeather } = useOpenScreen();
  return (
    <HubRow
      icon="waves"
      title={t('tides.title')}
      subtitle={t('tides.summary')}
      onPress={openWeather}
    />
  );
}

function TideAt({ boat }: { boat: LatLon }): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const nowMs = useNow(MINUTE_MS);
  const [{ tide, problem }] = useTides([boat]);
  const enterAddress = useEnterAddress();
  const action = problem === 'noServer' ? enterAddress : undefined;
  if (!tide) return <Note text={lackText(problem, wording)} action={action} />;
  return (
    <Card title={t('tides.at', { station: tide.name })}>
      <Text style={figureStyles.sm}>{joined(...nextTurnTexts(tide, nowMs, wording))}</Text>
      <SmallCurve tide={tide} atMs={nowMs} height={CURVE_HEIGHT} />
      <Text variant="caption" color="muted">
        {joined(stationText(tide, boat, wording), format.utcOffset(nowMs), t('tides.unofficial'))}
      </Text>
    </Card>
  );
}

function TideAtBoat(): ReactNode {
  const { t } = useWording();
  const boat = useBoatPlace();
  return boat ? <TideAt boat={boat} /> : <Note text={t('tides.place.needed')} />;
}

export const WEATHER_ENTRY: HubEntry = { Link: WeatherLink, Glimpse: TideAtBoat };
