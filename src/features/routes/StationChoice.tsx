import { useEffect, useState, type ReactNode } from 'react';
import { useController, useWatch, type UseFormReturn } from 'react-hook-form';
import { useStore } from 'zustand';

import type { LatLon } from '../../../contract/records';
import {
  MAX_PROPOSAL_DISTANCE_NM,
  type TideCache,
  type TideStation,
} from '../../../contract/tides';
import { useServerRemedy } from '../../hooks/useServer';
import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import { joined } from '../../i18n/joined';
import { distanceNm } from '../../lib/geo/sphere';
import { stationsNear } from '../../lib/tide/stored';
import { backendText } from '../../presenters/backendText';
import { unsteadyText } from '../../presenters/unsteadyText';
import { Note, RadioList, SearchField, SubmitForm, Text } from '../../ui';
import { useTides } from '../weather/tides/useTides';
import { useStationSearch } from './useStationSearch';
import type { WaypointValues } from './waypointForm';

const MAX_STATIONS = 3;

type Props = { form: UseFormReturn<WaypointValues>; position: LatLon };

/** The steady station that the server names beside the closest, or else the closest itself. */
function useProposal(position: LatLon, closest: TideCache | null): TideCache | null {
  const stationId = closest?.unsteady?.steadyStationId;
  const [steady] = useTides(stationId ? [{ ...position, stationId }] : []);
  if (!steady) return closest;
  if (!steady.tide) return steady.problem && closest;
  // It may have been named for another place, or by version 1.0, which went to other coasts.
  return distanceNm(position, steady.tide) <= MAX_PROPOSAL_DISTANCE_NM ? steady.tide : closest;
}

/** The stations around a gate, or those anywhere that bear a typed name. */
export function StationChoice({ form: { control, setValue }, position }: Props): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const { stored } = useStore(useServices().tides.state);
  const { field } = useController({ control, name: 'gate.stationId' });
  const stationId = field.value;
  const reference = useWatch({ control, name: 'gate.reference' });
  const [name, setName] = useState('');
  const [picked, setPicked] = useState<TideStation | null>(null);
  const search = useStationSearch(name, position);
  const remedy = useServerRemedy(search.problem, search.retry);
  const [nearest, chosen] = useTides([position, { ...position, stationId }]);
  const closest = nearest.substitute ? null : nearest.tide;
  const proposed = useProposal(position, closest);
  const unsteady = unsteadyText(reference, chosen.substitute ? null : chosen.tide, wording);

  useEffect(() => {
    if (stationId === null && proposed) setValue('gate.stationId', proposed.stationId);
  }, [stationId, proposed, setValue]);

  const around = [proposed, closest, ...stationsNear(stored, position).slice(0, MAX_STATIONS)];
  const current = stationId ? [picked, chosen.tide] : [];
  const isAround = around.some((station) => station?.stationId === stationId);
  const listed = (
    name ? [...search.stations, ...current] : [...(isAround ? [] : current), ...around]
  )
    .filter((station) => station !== null)
    .filter((station, at, all) => at === all.findIndex((s) => s.stationId === station.stationId));
  const stations = listed.map((station: TideStation) => ({
    value: station.stationId,
    label: station.name,
    subtitle: joined(
      station.country,
      station.stationId === closest?.stationId && t('tides.form.nearest'),
      proposed !== closest && station.stationId === proposed?.stationId && t('tides.form.steady'),
      t('tides.away', { distance: format.distance(distanceNm(position, station), 1).text }),
    ),
  }));
  const awaited = {
    value: null,
    label: t('tides.form.nearest'),
    subtitle:
      nearest.problem === 'noStation' ? backendText('noStation', wording) : t('tides.form.awaited'),
  };
  const unlisted = stationId !== null && !stations.some(({ value }) => value === stationId);
  const options = [
    ...(closest || (name && stationId) ? [] : [awaited]),
    ...stations,
    ...(unlisted ? [{ value: stationId, label: t('tides.form.saved'), subtitle: stationId }] : []),
  ];

  function choose(id: string | null): void {
    setPicked(listed.find((station) => station.stationId === id) ?? null);
    field.onChange(id);
  }

  return (
    <>
      {/* Enter must not save the gate with the station that is being replaced. */}
      <SubmitForm value={undefined}>
        <SearchField label={t('tides.form.search')} onChangeText={(text) => setName(text.trim())} />
      </SubmitForm>
      {search.problem && (
        <Note
          tone="warning"
          text={t('tides.form.storedOnly', { reason: backendText(search.problem, wording) })}
          action={remedy}
        />
      )}
      {name !== '' && !search.problem && search.stations.length === 0 && (
        <Note text={t(search.searching ? 'tides.form.searching' : 'tides.form.noMatch')} />
      )}
      <RadioList
        label={t('tides.form.station')}
        options={options}
        value={stationId}
        onChange={choose}
      />
      {unsteady && (
        <Text role="alert" variant="captionStrong" color="warning">
          {unsteady}
        </Text>
      )}
    </>
  );
}
