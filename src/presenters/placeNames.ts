import type { Mark } from '../../contract/records';
import type { Wording } from '../i18n/wording';
import { silenceMs } from '../lib/emergency';
import { symbolOf, type OwnMark } from '../lib/marks';
import type { GoTo } from '../lib/route/goTo';
import { beaconTitle } from './alarmText';

export function distressName({ name, beacon }: Mark, wording: Wording): string {
  return name ?? (beacon ? beaconTitle(beacon, wording) : wording.t('chart.distress'));
}

/** How long ago a distress position was typed or received. */
export function distressAge(mark: Mark, nowMs: number, { t, format }: Wording): string {
  const silentMs = silenceMs(mark, nowMs);
  if (silentMs) return t('distress.silent', { duration: format.duration(silentMs).text });
  const age = format.age(mark.receivedAt ? nowMs - Date.parse(mark.receivedAt) : null);
  return t(mark.beacon ? 'distress.received' : 'distress.entered', { age });
}

export function markName(mark: Pick<OwnMark, 'name' | 'kind' | 'symbol'>, { t }: Wording): string {
  return mark.name ?? t(`marks.symbols.${symbolOf(mark)}`);
}

export function goToName(goTo: GoTo, wording: Wording): string {
  if (goTo.kind === 'place') return goTo.to.name ?? wording.t('marks.target');
  return goTo.kind === 'mob' ? wording.t('mob.title') : distressName(goTo.to, wording);
}
