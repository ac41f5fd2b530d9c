import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import { isOwnMark } from '../../lib/marks';
import type { Place } from '../../lib/route/goTo';
import { markName } from '../../presenters/placeNames';
import { useToast } from '../../ui';
import type { Choice } from '../places/choice';
import type { DraftEditing } from './useRouteDraft';

/** Makes a place the route's next waypoint. It is a copy, which does not follow a mark later. */
export function useAddPlace({
  checkRoom,
  insert,
}: DraftEditing): (source: Choice['source'], place: Place) => void {
  const { marks } = useServices();
  const wording = useWording();
  const toast = useToast();

  return (source, { id, name, lat, lon }) => {
    if (!checkRoom()) return;
    const mark = id ? marks.get(id) : undefined;
    insert({
      lat,
      lon,
      name: mark && isOwnMark(mark) ? markName(mark, wording) : name,
      note: mark?.note || undefined,
    });
    if (source === 'port' || source === 'town') {
      toast({ text: wording.t('routes.editor.approximate'), atTop: true });
    }
  };
}
