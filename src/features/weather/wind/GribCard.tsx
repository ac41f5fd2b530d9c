import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { LatLon } from '../../../../contract/records';
import { useEnterAddress, useServer } from '../../../hooks/useServer';
import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../hooks/useWording';
import type { GridHead } from '../../../lib/wind/grid';
import { spanText } from '../../../presenters/windText';
import { Card, Row, useToast } from '../../../ui';
import { GribSheet } from './GribSheet';
import { useShowImport } from './useShowImport';

type Props = { place: LatLon | null; onTable: (elsewhere: LatLon | null) => void };

/** The imported files, and the way to another. */
export function GribCard({ place, onTable }: Props): ReactNode {
  const { wind } = useServices();
  const wording = useWording();
  const { t } = wording;
  const toast = useToast();
  const { hasServer } = useServer();
  const enterAddress = useEnterAddress();
  const heads = useStore(wind.state, (state) => state.heads);
  const show = useShowImport(place, onTable);

  function remove(head: GridHead): void {
    wind.remove(head);
    toast({ text: t('wind.grib.removed'), onUndo: () => void wind.restore(head) });
  }

  return (
    <>
      <Card list>
        <Row
          testID="grib-import"
          icon="import"
          title={t('wind.grib.import')}
          subtitle={t(hasServer ? 'wind.grib.hint' : 'backend.address.none')}
          onPress={hasServer ? wind.grib.pick : enterAddress.onPress}
        />
        {heads.map(
          (head) =>
            head.origin.kind === 'import' && (
              <Row
                key={head.id}
                icon="weather-windy"
                title={head.origin.fileName}
                subtitle={spanText(head, wording)}
                onPress={() => show.onChart(head)}
                menu={[
                  {
                    label: t('trips.show'),
                    icon: 'map-outline',
                    onPress: () => show.onChart(head),
                  },
                  {
                    label: t('wind.grib.inTable'),
                    icon: 'table',
                    onPress: () => show.inTable(head),
                  },
                  {
                    label: t('wind.grib.remove'),
                    icon: 'trash-can-outline',
                    destructive: true,
                    onPress: () => remove(head),
                  },
                ]}
              />
            ),
        )}
      </Card>
      <GribSheet show={show} hasPlace={place !== null} />
    </>
  );
}
