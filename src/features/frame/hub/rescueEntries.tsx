import type { ReactNode } from 'react';

import { useDistressMarks } from '../../../hooks/useDistressMarks';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { useWording } from '../../../hooks/useWording';
import { distressName } from '../../../presenters/placeNames';
import { Card, Note, Row } from '../../../ui';
import { MobRow } from '../../safety/mob/MobRow';
import type { HubEntry } from './Hub';
import { HubRow } from './HubRow';

const LATEST_POSITIONS = 3;

function MobGlimpse(): ReactNode {
  return <Note text={useWording().t('mob.about')} />;
}

function DistressLink(): ReactNode {
  const { t } = useWording();
  const { openDistress } = useOpenScreen();
  const marks = useDistressMarks();
  const count = marks.length;
  return (
    <HubRow
      icon="map-marker-alert-outline"
      title={t('distress.title')}
      subtitle={count > 0 ? t('distress.count', { count }) : t('distress.empty.title')}
      troubled={marks.some(({ beacon }) => !beacon?.test)}
      onPress={openDistress}
    />
  );
}

function LatestPositions(): ReactNode {
  const wording = useWording();
  const { openDistress } = useOpenScreen();
  const marks = useDistressMarks();
  if (marks.length === 0) return <Note text={wording.t('distress.empty.text')} />;
  return (
    <Card list>
      {marks.slice(0, LATEST_POSITIONS).map((mark) => (
        <Row
          key={mark.id}
          title={distressName(mark, wording)}
          subtitle={wording.format.position(mark)}
          onPress={openDistress}
        />
      ))}
    </Card>
  );
}

export const MOB_ENTRY: HubEntry = { Link: MobRow, Glimpse: MobGlimpse };
export const DISTRESS_ENTRY: HubEntry = { Link: DistressLink, Glimpse: LatestPositions };
