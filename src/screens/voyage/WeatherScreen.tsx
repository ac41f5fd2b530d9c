import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { PlaceChooser } from '../../features/places/PlaceChooser';
import { DownloadButton } from '../../features/weather/DownloadButton';
import { PlaceCard } from '../../features/weather/PlaceCard';
import { PlacePicker } from '../../features/weather/PlacePicker';
import { PlaceWeather } from '../../features/weather/PlaceWeather';
import { useBoatPlace } from '../../features/weather/tides/useBoatPlace';
import { GribCard } from '../../features/weather/wind/GribCard';
import type { OriginParams } from '../../hooks/useOpenScreen';
import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import type { Place } from '../../lib/route/goTo';
import { EmptyState, IconButton, Screen } from '../../ui';

type Props = StaticScreenProps<OriginParams | undefined>;

export function WeatherScreen(_: Props): ReactNode {
  const { t } = useWording();
  const navigation = useNavigation();
  const { weatherPlace } = useServices();
  const { last } = useStore(weatherPlace.state);
  const boat = useBoatPlace();
  const [chosen, setChosen] = useState<Place | null>(null);
  const [asking, setAsking] = useState<'list' | 'chart' | null>(null);
  const place = chosen ?? boat ?? last;
  const ask = { label: t('tides.place.choose'), onPress: () => setAsking('list') };

  function choose(picked: Place): void {
    setChosen(picked);
    weatherPlace.update({ last: picked });
    setAsking(null);
  }

  if (asking === 'chart') {
    return <PlacePicker near={place} onPick={choose} onCancel={() => setAsking(null)} />;
  }

  const imports = (
    <GribCard place={place} onPlace={(at) => choose({ ...at, id: null, name: null })} />
  );

  return (
    <Screen
      wide
      title={t('tides.title')}
      onBack={navigation.goBack}
      actions={
        <>
          {chosen && boat && (
            <IconButton
              icon="crosshairs-gps"
              label={t('tides.place.toBoat')}
              onPress={() => setChosen(null)}
            />
          )}
          {place && <IconButton icon="magnify" {...ask} />}
        </>
      }
      footer={place && <DownloadButton place={place} />}
    >
      {place ? (
        <>
          <PlaceCard place={place} onPress={ask.onPress} />
          <PlaceWeather place={place}>{imports}</PlaceWeather>
        </>
      ) : (
        <>
          <EmptyState
            icon="map-search-outline"
            title={t('tides.place.none')}
            text={t('tides.place.needed')}
            action={ask}
          />
          {imports}
        </>
      )}
      {asking === 'list' && (
        <PlaceChooser
          title={ask.label}
          onChoose={(choice) => (choice.place ? choose(choice.place) : setAsking('chart'))}
          onClose={() => setAsking(null)}
        />
      )}
    </Screen>
  );
}
