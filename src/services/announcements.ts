import type { Signal } from '../lib/signal';

/** News that is shown in passing and needs no answer. */
export type Announcement =
  | { kind: 'waypoint'; name: string }
  | { kind: 'arrived'; name: string | null }
  | { kind: 'harbourModeOn' }
  | { kind: 'harbourModeEnded' }
  | { kind: 'howToRestart' }
  | { kind: 'gatewayBack' }
  | { kind: 'fuelEstimated'; litres: number };

export type Announcements = Signal<Announcement>;
