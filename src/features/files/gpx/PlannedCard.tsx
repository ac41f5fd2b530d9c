import type { ComponentProps, ReactNode } from 'react';

import { useWording } from '../../../hooks/useWording';
import type { Wording } from '../../../i18n/wording';
import { pathLengthNm } from '../../../lib/geo/sphere';
import type { Kind, Plan } from '../../../lib/gpx/plan';
import { symbolOf } from '../../../lib/marks';
import { GLYPHS } from '../../../map/icons/glyphs';
import { Thumbnail } from '../../../map/Thumbnail';
import { markName } from '../../../presenters/placeNames';
import { Card, Row } from '../../../ui';

const MAX_ROWS = 4;

type Item = Plan[Kind][number];
type Props = { kind: Kind; items: Item[] };

function details(item: Item, wording: Wording): ComponentProps<typeof Row> {
  const { t, format } = wording;
  if ('waypoints' in item) {
    const { waypoints } = item;
    const length = format.distance(pathLengthNm(waypoints), 1).text;
    return {
      title: item.name,
      leading: <Thumbnail paths={[waypoints]} />,
      subtitle: `${length} · ${t('routes.waypointCount', { count: waypoints.length })}`,
    };
  }
  if ('summary' in item) {
    const { outline, distanceNm, pointCount } = item.summary;
    const length = format.distance(distanceNm, 1).text;
    return {
      title: item.name,
      leading: <Thumbnail paths={outline} />,
      subtitle: `${length} · ${t('gpx.pointCount', { count: pointCount })}`,
    };
  }
  return {
    title: markName(item, wording),
    icon: GLYPHS[symbolOf(item)],
    subtitle: format.position(item),
  };
}

/** The first few routes, tracks or marks that an import will add. */
export function PlannedCard({ kind, items }: Props): ReactNode {
  const wording = useWording();
  const { t } = wording;
  if (items.length === 0) return null;
  const listed = items.length > MAX_ROWS ? items.slice(0, MAX_ROWS - 1) : items;
  const count = items.length - listed.length;
  return (
    <Card list title={t(`gpx.count.${kind}`, { count: items.length })}>
      {listed.map((item, index) => (
        <Row key={index} {...details(item, wording)} />
      ))}
      {count > 0 && <Row color="muted" title={t('gpx.more', { count })} />}
    </Card>
  );
}
