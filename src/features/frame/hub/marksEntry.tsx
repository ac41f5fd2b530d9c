import type { ReactNode } from 'react';

import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { useOwnMarks } from '../../../hooks/useOwnMarks';
import { useWording } from '../../../hooks/useWording';
import { joined } from '../../../i18n/joined';
import { OWN_KINDS } from '../../../lib/marks';
import { Card, Note } from '../../../ui';
import { HarbourRow, MarkRow } from '../../places/PlaceRow';
import { useFoundPlaces } from '../../places/useFoundPlaces';
import { useMarkActions } from '../../places/useMarkActions';
import { usePlaceLinks } from '../../places/usePlaceLinks';
import type { HubEntry } from './Hub';
import { HubRow } from './HubRow';

const NEAREST_PLACES = 3;

function MarksLink(): ReactNode {
  const { t } = useWording();
  const { openMarks } = useOpenScreen();
  const marks = useOwnMarks();
  const counts = OWN_KINDS.map((kind) => {
    const count = marks.filter((mark) => mark.kind === kind).length;
    return count > 0 && t(`marks.${kind}.count`, { count });
  });
  return (
    <HubRow
      icon="map-marker-multiple-outline"
      title={t('marks.title')}
      subtitle={joined(...counts) || t('marks.harbours.offline')}
      onPress={openMarks}
    />
  );
}

/** The nearest marks, made up to a full card with harbours. */
function NearestPlaces(): ReactNode {
  const { t } = useWording();
  const { marks, harbours } = useFoundPlaces('', NEAREST_PLACES);
  const { open, sheets } = useMarkActions('list');
  const { showHarbour } = usePlaceLinks();
  const places = [...marks, ...harbours].slice(0, NEAREST_PLACES);
  if (places.length === 0) return <Note text={t('marks.empty.text')} />;
  return (
    <>
      <Card list>
        {places.map((place) =>
          'kind' in place ? (
            <MarkRow key={place.id} mark={place} onPress={() => open(place.id)} />
          ) : (
            <HarbourRow key={place.id} harbour={place} onPress={() => showHarbour(place.id)} />
          ),
        )}
      </Card>
      {sheets}
    </>
  );
}

export const MARKS_ENTRY: HubEntry = { Link: MarksLink, Glimpse: NearestPlaces };
