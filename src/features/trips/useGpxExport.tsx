import { useRef, useState, type ReactNode } from 'react';

import type { Track } from '../../../contract/records';
import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import { GPX_MEDIA_TYPE } from '../../lib/gpx/write';
import { Button, Gauge, Sheet } from '../../ui';
import { useShareFile } from '../share/useShareFile';

type GpxExport = { start(): Promise<void>; progressSheet: ReactNode };

export function useGpxExport(trip: Track, name: string): GpxExport {
  const { trips } = useServices();
  const { t } = useWording();
  const shareFile = useShareFile();
  const [done, setDone] = useState<number | null>(null);
  const latestRun = useRef(0);

  async function start(): Promise<void> {
    const run = ++latestRun.current;
    const content = await trips.writeGpx(trip, name, (fraction) => {
      const wanted = run === latestRun.current;
      if (wanted) setDone(fraction < 1 ? fraction : null);
      return wanted;
    });
    if (content) await shareFile({ name, extension: 'gpx', mediaType: GPX_MEDIA_TYPE, content });
  }

  function cancel(): void {
    latestRun.current++;
    setDone(null);
  }

  return {
    start,
    progressSheet: done !== null && (
      <Sheet
        title={t('trips.exporting')}
        onClose={cancel}
        footer={<Button variant="secondary" label={t('common.cancel')} onPress={cancel} />}
      >
        <Gauge thick fraction={done} label={t('trips.exporting')} />
      </Sheet>
    ),
  };
}
