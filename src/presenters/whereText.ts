import type { Wording } from '../i18n/wording';
import type { Encounter, Whereabouts } from '../lib/ais/target';

/** From this range on, a tenth of a mile is exact enough to find a ship by eye. */
const TENTHS_FROM_NM = 1;

/** "3.7 NM on the starboard bow, passes ahead". Null without both positions. */
export function whereText(
  { rangeNm, bearingDeg, sector }: Whereabouts,
  passes: Encounter['passes'],
  { t, format }: Wording,
): string | null {
  if (rangeNm === null) return null;
  const { text: distance } =
    rangeNm < TENTHS_FROM_NM ? format.shortDistance(rangeNm) : format.distance(rangeNm, 1);
  const where = sector
    ? t(`alarms.where.${sector}`, { distance })
    : t('alarms.where.bearing', { distance, bearing: format.bearing(bearingDeg).text });
  return passes ? t(`alarms.passes.${passes}`, { where }) : where;
}
