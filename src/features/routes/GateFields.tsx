import { useEffect, type ReactNode } from 'react';
import { useController, useWatch, type UseFormReturn } from 'react-hook-form';
import { useStore } from 'zustand';

import type { LatLon } from '../../../contract/records';
import { TIDE_KINDS } from '../../../contract/tides';
import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import { joined } from '../../i18n/joined';
import { distanceNm } from '../../lib/geo/sphere';
import { stationsNear } from '../../lib/tide/stored';
import { backendText } from '../../presenters/backendText';
import { unsteadyText } from '../../presenters/unsteadyText';
import { Columns, Note, QuantityField, RadioList, Segmented, Text } from '../../ui';
import { useTides } from '../weather/tides/useTides';
import type { WaypointValues } from './waypointForm';

const MAX_STATIONS = 4;

type Props = { form: UseFormReturn<WaypointValues>; position: LatLon };

function StationChoice({ form: { control, setValue }, position }: Props): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const { stored } = useStore(useServices().tides.state);
  const { field } = useController({ control, name: 'gate.stationId' });
  const stationId = field.value;
  const [nearest, chosen] = useTides([position, { ...position, stationId }]);
  const closest = nearest.substitute ? null : nearest.tide;
  const proposedId = closest?.unsteady ? closest.unsteady.steadyStationId : closest?.stationId;
  const [proposed] = useTides([{ ...position, stationId: proposedId }]);
  const reference = useWatch({ control, name: 'gate.reference' });
  const unsteady = unsteadyText(reference, chosen.substitute ? null : chosen.tide, wording);

  useEffect(() => {
    if (stationId === null && proposedId) setValue('gate.stationId', proposedId);
  }, [stationId, proposedId, setValue]);

  const nearby = stationsNear(stored, position).slice(0, MAX_STATIONS);
  const known = [proposed.tide, closest, ...nearby, chosen.tide];
  const stations = [...new Set(known)]
    .filter((tide) => tide !== null)
    .map((tide) => ({
      value: tide.stationId,
      label: tide.name,
      subtitle: joined(
        tide === closest && t('tides.form.nearest'),
        tide.stationId === closest?.unsteady?.steadyStationId && t('tides.form.steady'),
        t('tides.away', { distance: format.distance(distanceNm(position, tide), 1).text }),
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
    ...(closest ? [] : [awaited]),
    ...stations,
    ...(unlisted ? [{ value: stationId, label: t('tides.form.saved'), subtitle: stationId }] : []),
  ];

  return (
    <>
      <RadioList
        label={t('tides.form.station')}
        options={options}
        value={stationId}
        onChange={field.onChange}
      />
      {unsteady && (
        <Text role="alert" variant="captionStrong" color="warning">
          {unsteady}
        </Text>
      )}
    </>
  );
}

/** A gate's station, and the hours around its high or low water in which the gate is open. */
export function GateFields(props: Props): ReactNode {
  const { t } = useWording();
  const { control } = props.form;
  const { field } = useController({ control, name: 'gate.reference' });
  return (
    <>
      <Segmented
        label={t('tides.form.reference')}
        options={TIDE_KINDS.map((value) => ({ value, label: t(`tides.long.${value}`) }))}
        value={field.value}
        onChange={field.onChange}
      />
      <Columns>
        <QuantityField
          control={control}
          name="gate.hoursBefore"
          affects="gate.hoursAfter"
          label={t('tides.form.before')}
        />
        <QuantityField control={control} name="gate.hoursAfter" label={t('tides.form.after')} />
      </Columns>
      <StationChoice {...props} />
      <Note text={t('tides.form.advice')} />
    </>
  );
}
