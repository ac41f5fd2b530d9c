import type { Track } from '../../../contract/records';
import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import { sketchTrip } from '../../map/sketch';
import type { MenuItem } from '../../ui';
import { usePdfExport } from '../files/usePdfExport';

/** The action that exports a running or saved trip's logbook, for a menu or a button. */
export function useLogbookPdf(track: Track): MenuItem {
  const { pdfExport, trips, coast } = useServices();
  const wording = useWording();
  return usePdfExport(wording.t('paper.logbook.export'), async () => {
    const ended = track.status === 'saved';
    return pdfExport.logbook(
      track,
      await sketchTrip(await trips.readLine(track), ended, wording, coast),
    );
  });
}
