import { STATIONARY_KN } from './approach';
import { statusOf } from './codes';
import type { Target } from './target';

export type TargetStatus =
  | 'distress'
  | 'test'
  | 'danger'
  | 'lost'
  | 'clearing'
  | 'aid'
  | 'aircraft'
  | 'unjudged'
  | 'closing'
  | 'notClosing';

/** What a target means for the boat. Where several apply, the gravest. */
export function targetStatusOf(target: Target): TargetStatus {
  const { kind, test, dangerous, clearing, lost, rangeNm, cpaNm } = target;
  if (kind === 'beacon') return test ? 'test' : 'distress';
  if (dangerous) return 'danger';
  if (lost) return 'lost';
  if (clearing) return 'clearing';
  if (kind !== 'ship') return kind;
  if (rangeNm === null) return 'unjudged';
  return cpaNm === null ? 'notClosing' : 'closing';
}

/** Anchored, moored or aground. Crews forget to change the status, so the speed has to agree. */
export function isLyingStill(target: Target): boolean {
  const status = statusOf(target);
  const madeFast = status === 'anchored' || status === 'moored' || status === 'aground';
  return madeFast && (target.sogKn ?? 0) < STATIONARY_KN;
}
