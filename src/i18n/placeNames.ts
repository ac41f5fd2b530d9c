import type { Mark } from '../../contract/records';
import type { GoTo } from '../lib/route/goTo';
import { beaconTitle } from './alarmText';
import type { Wording } from './wording';

export function distressName({ name, beacon }: Mark, wording: Wording): string {
  return name ?? (beacon ? beaconTitle(beacon, wording) : wording.t('chart.distress'));
}

export function goToName(goTo: GoTo, wording: Wording): string {
  return goTo.kind === 'mob' ? wording.t('mob.title') : distressName(goTo.to, wording);
}
