import type { Track } from '../../../contract/records';
import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import type { MenuItem } from '../../ui';
import { usePdfExport } from './usePdfExport';

/** The action that exports a running or saved trip's logbook, for a menu or a button. */
export function useLogbookPdf(track: Track): MenuItem {
  const { paper } = useServices();
  const { t } = useWording();
  const { busy, exportPdf } = usePdfExport();
  return {
    label: t(busy ? 'paper.making' : 'paper.logbook.export'),
    icon: 'file-pdf-box',
    disabled: busy,
    onPress: () => exportPdf(() => paper.logbook(track)),
  };
}
