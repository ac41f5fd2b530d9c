import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useEnterAddress } from '../../../hooks/useServer';
import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../hooks/useWording';
import { endMs } from '../../../lib/wind/grid';
import { areaText, gribRefusalText, spanText } from '../../../presenters/windText';
import { Button, Card, Columns, ConfirmSheet, Note, Row, Sheet, Text } from '../../../ui';
import { ProgressSheet } from '../../files/gpx/ProgressSheet';
import { RefusalSheet } from '../../files/gpx/RefusalSheet';
import type { ShowImport } from './useShowImport';

type Props = { show: ShowImport; hasPlace: boolean };

/** Follows an import from the picked file to its outcome. */
export function GribSheet({ show, hasPlace }: Props): ReactNode {
  const { wind, clock } = useServices();
  const wording = useWording();
  const { t } = wording;
  const { state, close } = wind.grib;
  const { job } = useStore(state);
  const enterAddress = useEnterAddress();

  if (!job) return null;
  if (job.stage === 'refused' && job.refusal === 'noServer') {
    return (
      <ConfirmSheet
        title={t('wind.grib.import')}
        text={t('backend.noServer')}
        confirmLabel={enterAddress.label}
        onConfirm={enterAddress.onPress}
        onClose={close}
      />
    );
  }
  if (job.stage === 'refused') {
    const reasons = [gribRefusalText(job.refusal, wording)];
    return <RefusalSheet importer={wind.grib} fileName={job.fileName} reasons={reasons} />;
  }
  if (job.stage !== 'imported') {
    return <ProgressSheet title={t(`wind.grib.${job.stage}`)} done={job.done} onCancel={close} />;
  }

  const { head, fileName } = job;
  function leaveFor(where: 'onChart' | 'inTable'): void {
    close();
    void show[where](head);
  }
  return (
    <Sheet
      title={t('wind.grib.imported')}
      onClose={close}
      footer={
        <Columns minWidth={200}>
          <Button
            variant="secondary"
            label={t('wind.grib.inTable')}
            onPress={() => leaveFor('inTable')}
          />
          <Button label={t('trips.show')} onPress={() => leaveFor('onChart')} />
        </Columns>
      }
    >
      <Text color="muted">{fileName}</Text>
      <Card list>
        <Row icon="vector-square" title={t('wind.grib.area')} subtitle={areaText(head, wording)} />
        <Row icon="clock-outline" title={t('wind.grib.times')} subtitle={spanText(head, wording)} />
      </Card>
      {endMs(head) < clock.now() && <Note tone="warning" text={t('wind.grib.past')} />}
      {hasPlace && !show.coversPlace(head) && <Note text={t('wind.grib.elsewhere')} />}
    </Sheet>
  );
}
