import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../hooks/useWording';
import { Note, Sheet } from '../../../ui';
import { ProgressSheet } from './ProgressSheet';

export function ExportSheet(): ReactNode {
  const { t } = useWording();
  const { state, close } = useServices().gpxExport;
  const { job } = useStore(state);
  if (!job) return null;
  if (job.stage === 'writing') {
    return <ProgressSheet title={t('gpx.writing')} done={job.done} onCancel={close} />;
  }
  return (
    <Sheet title={t('gpx.notExported')} onClose={close}>
      <Note tone="error" text={t('share.fileFailed')} />
    </Sheet>
  );
}
