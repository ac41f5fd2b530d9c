import type { Signal } from '../lib/signal';

/** Events that are shown in a toast and need no answer. */
export type Announcement =
  | { kind: 'waypoint'; name: string }
  | { kind: 'arrived'; name: string | null }
  | { kind: 'harbourModeOn' }
  | { kind: 'harbourModeEnded' }
  | { kind: 'howToRestart' }
  | { kind: 'gatewayBack' }
  | { kind: 'fuelEstimated'; litres: number };

export type Announcements = Signal<Announcement>;
