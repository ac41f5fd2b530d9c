import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useNow } from '../../hooks/useNow';
import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import { MINUTE_MS } from '../../lib/measures';
import type { Place } from '../../lib/route/goTo';
import { spanOf } from '../../lib/tide/prediction';
import { findOwnTide } from '../../lib/tide/stored';
import { longestForecast } from '../../lib/wind/downloads';
import { endMs } from '../../lib/wind/grid';
import { Card, Row } from '../../ui';

type Props = { onChoose: (place: Place) => void };

/** The places that were downloaded, and how long their tide and wind last. */
export function StoredPlaces({ onChoose }: Props): ReactNode {
  const { t, format } = useWording();
  const { weatherPlace, tides, wind } = useServices();
  const nowMs = useNow(MINUTE_MS);
  const { downloads } = useStore(weatherPlace.state);
  const { stored } = useStore(tides.state);
  const heads = useStore(wind.state, (state) => state.heads);
  const when = (ms: number): Record<'date' | 'time', string> => ({
    date: format.date(ms),
    time: format.time(ms),
  });

  const rows = downloads.flatMap(({ place }) => {
    const tide = findOwnTide(stored, place, nowMs);
    const forecast = longestForecast(heads, place, nowMs);
    if (!tide && !forecast) return [];
    const lines = [
      tide ? t('wind.stored.tide', when(spanOf(tide).toMs)) : t('tides.none'),
      forecast ? t('wind.stored.wind', when(endMs(forecast))) : t('wind.stored.noWind'),
    ];
    return (
      <Row
        key={`${place.lat},${place.lon}`}
        testID="stored-place"
        icon="map-marker-outline"
        title={place.name ?? format.position(place, 1)}
        subtitle={lines.join('\n')}
        onPress={() => onChoose(place)}
      />
    );
  });

  if (rows.length === 0) return null;
  return (
    <Card list title={t('wind.stored.title')}>
      {rows}
    </Card>
  );
}
