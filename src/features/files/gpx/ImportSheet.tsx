import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../hooks/useWording';
import { countPlanned } from '../../../lib/gpx/plan';
import { problemTexts, refusalText } from '../../../presenters/gpxText';
import { ProgressSheet } from './ProgressSheet';
import { RefusalSheet } from './RefusalSheet';
import { SummarySheet } from './SummarySheet';

/** Follows an import over whichever screen is open, since a file can be dropped on any. */
export function ImportSheet(): ReactNode {
  const wording = useWording();
  const importer = useServices().gpxImport;
  const { state, close } = importer;
  const { job } = useStore(state);
  if (!job) return null;
  const { fileName } = job;
  switch (job.stage) {
    case 'refused':
      return (
        <RefusalSheet
          importer={importer}
          fileName={fileName}
          reasons={[refusalText(job.refusal, wording)]}
        />
      );
    case 'summary':
      return countPlanned(job.plan) > 0 ? (
        <SummarySheet fileName={fileName} plan={job.plan} />
      ) : (
        <RefusalSheet
          importer={importer}
          fileName={fileName}
          reasons={problemTexts(job.plan, wording)}
        />
      );
    default:
      return (
        <ProgressSheet title={wording.t(`gpx.${job.stage}`)} done={job.done} onCancel={close} />
      );
  }
}
