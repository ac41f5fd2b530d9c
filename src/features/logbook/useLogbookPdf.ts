import type { Track } from '../../../contract/records';
import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import type { MenuItem } from '../../ui';
import { usePdfExport } from '../files/usePdfExport';

/** The action that exports a running or saved trip's logbook, for a menu or a button. */
export function useLogbookPdf(track: Track): MenuItem {
  const { pdfExport } = useServices();
  const { t } = useWording();
  return usePdfExport(t('paper.logbook.export'), () => pdfExport.logbook(track));
}
