import type { Encounter, Target, Whereabouts } from '../ais/target';
import type { AlarmTone } from '../ports';

/** What the app does without a screen, as the skipper would name it. */
export type Job =
  | 'position'
  | 'steering'
  | 'ais'
  | 'anchor'
  | 'mob'
  | 'fuel'
  | 'log'
  | 'depth'
  | 'lockedScreen'
  | 'downloads'
  | 'storage'
  | 'sync';

type DistressCause = Whereabouts &
  Pick<Target, 'mmsi' | 'test' | 'silentMs'> & { kind: 'distress'; located: boolean };

export type CollisionCause = Whereabouts &
  Pick<Target, 'mmsi' | 'name' | 'cpaNm' | 'tcpaMin' | 'clearing'> & {
    kind: 'collision';
    closeQuarters: boolean;
    lyingStill: boolean;
    passes: Encounter['passes'];
  };

export type AlarmCause =
  | { kind: 'mob' }
  | DistressCause
  | CollisionCause
  | { kind: 'anchor'; distanceM: number | null }
  | { kind: 'anchorAccuracy'; accuracyM: number }
  | { kind: 'positionLost' }
  | { kind: 'fault'; job: Job }
  | { kind: 'gatewayLost' }
  | { kind: 'fuel'; levelL: number };

export type AlarmKind = AlarmCause['kind'];

/** There is one alarm for each kind, or for each target or job where it has one. */
export type AlarmSubject = { kind: AlarmKind; mmsi?: string; job?: Job };

export type Alarm = {
  key: string;
  cause: AlarmCause;
  acknowledged: boolean;
  /** The cause has gone, but nobody has acknowledged the alarm yet. */
  over: boolean;
};

/** Most urgent first. */
export const ALARM_SOUNDS: Record<AlarmKind, { tone: AlarmTone; repeats: boolean }> = {
  mob: { tone: 'distress', repeats: true },
  distress: { tone: 'distress', repeats: true },
  collision: { tone: 'collision', repeats: true },
  anchor: { tone: 'anchor', repeats: true },
  anchorAccuracy: { tone: 'warning', repeats: true },
  positionLost: { tone: 'warning', repeats: true },
  fault: { tone: 'warning', repeats: true },
  gatewayLost: { tone: 'warning', repeats: false },
  fuel: { tone: 'warning', repeats: false },
};

const KINDS = Object.keys(ALARM_SOUNDS);

export function alarmKey({ kind, mmsi, job }: AlarmSubject): string {
  const subject = mmsi ?? job;
  return subject ? `${kind}-${subject}` : kind;
}

/** Figures play no part, so that the banner does not change under a finger on its way to it. */
export function byUrgency(a: Alarm, b: Alarm): number {
  return (
    Number(a.acknowledged) - Number(b.acknowledged) ||
    Number(a.over) - Number(b.over) ||
    Number(isShip('clearing', a)) - Number(isShip('clearing', b)) ||
    KINDS.indexOf(a.cause.kind) - KINDS.indexOf(b.cause.kind) ||
    Number(isShip('closeQuarters', b)) - Number(isShip('closeQuarters', a))
  );
}

function isShip(stage: 'clearing' | 'closeQuarters', { cause }: Alarm): boolean {
  return cause.kind === 'collision' && cause[stage];
}
