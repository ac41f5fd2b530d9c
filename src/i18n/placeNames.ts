import type { Mark } from '../../contract/records';
import { symbolOf, type OwnMark } from '../lib/marks';
import type { GoTo } from '../lib/route/goTo';
import { beaconTitle } from './alarmText';
import type { Wording } from './wording';

export function distressName({ name, beacon }: Mark, wording: Wording): string {
  return name ?? (beacon ? beaconTitle(beacon, wording) : wording.t('chart.distress'));
}

export function markName(mark: OwnMark, { t }: Wording): string {
  return mark.name ?? t(`marks.symbols.${symbolOf(mark)}`);
}

export function goToName(goTo: GoTo, wording: Wording): string {
  if (goTo.kind === 'place') return goTo.to.name ?? wording.t('marks.target');
  return goTo.kind === 'mob' ? wording.t('mob.title') : distressName(goTo.to, wording);
}
