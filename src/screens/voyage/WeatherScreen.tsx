import { CommonActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import type { LatLon } from '../../../contract/records';
import { PlaceChooser } from '../../features/places/PlaceChooser';
import { DownloadButton } from '../../features/weather/DownloadButton';
import { PlaceCard } from '../../features/weather/PlaceCard';
import { PlacePicker } from '../../features/weather/PlacePicker';
import { PlaceWeather } from '../../features/weather/PlaceWeather';
import { StoredPlaces } from '../../features/weather/StoredPlaces';
import { useBoatPlace } from '../../features/weather/tides/useBoatPlace';
import { GribCard } from '../../features/weather/wind/GribCard';
import type { WeatherParams } from '../../hooks/useOpenScreen';
import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import type { Place } from '../../lib/route/goTo';
import { EmptyState, IconButton, Screen } from '../../ui';

type Props = StaticScreenProps<WeatherParams | undefined>;

const unnamed = ({ lat, lon }: LatLon): Place => ({ lat, lon, id: null, name: null });

export function WeatherScreen({ route: { params } }: Props): ReactNode {
  const { t } = useWording();
  const navigation = useNavigation();
  const { weatherPlace } = useServices();
  const { last, isChosen } = useStore(weatherPlace.state);
  const boat = useBoatPlace();
  const chosen = isChosen && !params?.atBoat ? last : null;
  /** A new `turn` starts the screen afresh: at its top, and on the present. */
  const [view, setView] = useState({ turn: 0, windFirst: false });
  const [openedMs, setOpenedMs] = useState(params?.openedMs);
  if (openedMs !== params?.openedMs) {
    setOpenedMs(params?.openedMs);
    setView({ turn: view.turn + 1, windFirst: false });
  }
  const [asking, setAsking] = useState<'list' | 'chart' | null>(null);
  const place = chosen ?? boat ?? last;
  const ask = { label: t('tides.place.choose'), onPress: () => setAsking('list') };

  function choose(picked: Place): void {
    weatherPlace.update({ last: picked, isChosen: true });
    navigation.dispatch(CommonActions.setParams({ atBoat: undefined }));
    setAsking(null);
    setView({ turn: view.turn + 1, windFirst: false });
  }

  function showTable(elsewhere: LatLon | null): void {
    if (elsewhere) choose(unnamed(elsewhere));
    setView({ turn: view.turn + 1, windFirst: true });
  }

  if (asking === 'chart') {
    return <PlacePicker near={place} onPick={choose} onCancel={() => setAsking(null)} />;
  }

  const stored = (
    <>
      <StoredPlaces onChoose={choose} />
      <GribCard place={place} onTable={showTable} />
    </>
  );

  return (
    <Screen
      key={view.turn}
      wide
      title={t('tides.title')}
      onBack={navigation.goBack}
      actions={
        <>
          {chosen && boat && (
            <IconButton
              icon="crosshairs-gps"
              label={t('tides.place.toBoat')}
              onPress={() => weatherPlace.update({ isChosen: false })}
            />
          )}
          {place && <IconButton icon="magnify" {...ask} />}
        </>
      }
      footer={place && <DownloadButton place={{ ...unnamed(place), ...place }} />}
    >
      {place ? (
        <>
          <PlaceCard place={place} onPress={ask.onPress} />
          <PlaceWeather place={place} windFirst={view.windFirst}>
            {stored}
          </PlaceWeather>
        </>
      ) : (
        <>
          <EmptyState
            icon="map-search-outline"
            title={t('tides.place.none')}
            text={t('tides.place.needed')}
            action={ask}
          />
          {stored}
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
