import { useMemo, type ReactNode } from 'react';

import type { LatLon } from '../../../contract/records';
import { thinned } from '../../lib/track/line';
import { Thumbnail } from '../../map/Thumbnail';

/** More corners than this cannot be told apart at that size. */
const MAX_CORNERS = 100;

type Props = { waypoints: LatLon[] };

export function RouteThumbnail({ waypoints }: Props): ReactNode {
  return <Thumbnail paths={useMemo(() => thinned([waypoints], MAX_CORNERS), [waypoints])} />;
}
