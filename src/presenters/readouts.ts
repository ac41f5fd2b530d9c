import type { Quantity } from '../i18n/format/quantity';
import type { Wording } from '../i18n/wording';
import type { Fix } from '../lib/fix';
import type { Depth } from '../lib/nmea/messages';
import type { Passage } from '../lib/route/passage';
import { localDay } from '../lib/zone';

/** "±4 m" as the device measures it, "≈6 m" as estimated from the gateway's HDOP, or "±?". */
export function accuracyReadout({ accuracyM, source }: Fix, { t, format }: Wording): Quantity {
  const length = format.length(accuracyM);
  if (accuracyM === null) return { ...length, value: '±?', text: '±?' };
  const estimated = source === 'gateway';
  const sign = estimated ? '≈' : '±';
  return {
    value: `${sign}${length.value}`,
    unit: length.unit,
    text: `${sign}${length.text}`,
    spoken: estimated ? t('cockpit.about', { length: length.spoken }) : length.spoken,
  };
}

/** "2.8 m below keel": a depth is never given without what it is measured from. */
export function depthReadout({ depthM, below }: Depth, { t, format }: Wording): Quantity {
  const { value, unit, text, spoken } = format.depth(depthM);
  const from = t(`cockpit.depthBelow.${below}`);
  return { value, unit: `${unit} ${from}`, text: `${text} ${from}`, spoken: `${spoken} ${from}` };
}

export type LegSide = 'port' | 'starboard';

/** How far the boat is off the leg, and on which side of it. A figure that reads zero has no side. */
export function crossTrackReadout(
  crossTrackNm: number | null,
  { t, format }: Wording,
): Quantity & { side: LegSide | null } {
  const distance = format.distance(crossTrackNm && Math.abs(crossTrackNm));
  if (!crossTrackNm || distance.value === format.distance(0).value)
    return { ...distance, side: null };
  const side = crossTrackNm < 0 ? 'port' : 'starboard';
  return { ...distance, side, spoken: `${distance.spoken}, ${t(`cockpit.offLeg.${side}.spoken`)}` };
}

/** The time of day, with "+2 d" for its unit when that is not today. */
export function etaReadout(eta: number | null, now: number, { t, format }: Wording): Quantity {
  const value = format.time(eta);
  if (eta === null) return { value, unit: '', text: value, spoken: t('units.unknown') };
  const days = localDay(eta) - localDay(now);
  if (days < 1) return { value, unit: '', text: value, spoken: value };
  const dated = `${format.date(eta)}, ${value}`;
  return { value, unit: t('cockpit.daysLater', { days }), text: dated, spoken: dated };
}

/** The active waypoint, or the route while it is not known which that will be. */
export function passageTitle({ stage, name, waypoints, toIndex }: Passage): string {
  return stage === 'joining' ? name : waypoints[toIndex].name;
}

export function passageProgress(passage: Passage, { t }: Wording): string {
  const { stage, directFrom, toIndex, waypoints } = passage;
  if (stage === 'joining') return t('cockpit.progress.joining');
  if (stage === 'arrived') return t('cockpit.arrived');
  if (directFrom || toIndex === 0) return t('cockpit.progress.direct');
  return t('cockpit.progress.leg', { leg: toIndex, legs: waypoints.length - 1 });
}
