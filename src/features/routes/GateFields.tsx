import { useEffect, type ReactNode } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useStore } from 'zustand';

import type { LatLon } from '../../../contract/records';
import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import { backendText } from '../../i18n/backendText';
import { distanceNm } from '../../lib/geo/sphere';
import { stationsNear } from '../../lib/tide/stored';
import { Columns, Note, QuantityField, RadioList, Segmented } from '../../ui';
import { joined } from '../cockpit/readouts';
import { useTides } from '../tides/useTides';
import type { WaypointValues } from './waypointForm';

const REFERENCES = ['HW', 'LW'] as const;
const MAX_STATIONS = 4;

type Props = { form: UseFormReturn<WaypointValues>; position: LatLon };

function StationChoice({ form: { control, setValue }, position }: Props): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const { stored } = useStore(useServices().tides.state);
  const { field } = useController({ control, name: 'gate.stationId' });
  const stationId = field.value;
  const [nearest, chosen] = useTides([position, { ...position, stationId }]);
  const proposed = nearest.substitute ? null : nearest.tide;
  const proposedId = proposed?.stationId;

  useEffect(() => {
    if (stationId === null && proposedId) setValue('gate.stationId', proposedId);
  }, [stationId, proposedId, setValue]);

  const known = [proposed, ...stationsNear(stored, position).slice(0, MAX_STATIONS), chosen.tide];
  const stations = [...new Set(known)]
    .filter((tide) => tide !== null)
    .map((tide) => ({
      value: tide.stationId,
      label: tide.name,
      subtitle: joined(
        tide === proposed && t('tides.form.nearest'),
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
    ...(proposed ? [] : [awaited]),
    ...stations,
    ...(unlisted ? [{ value: stationId, label: t('tides.form.saved'), subtitle: stationId }] : []),
  ];

  return (
    <RadioList
      label={t('tides.form.station')}
      options={options}
      value={stationId}
      onChange={field.onChange}
    />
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
        options={REFERENCES.map((value) => ({ value, label: t(`tides.long.${value}`) }))}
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
