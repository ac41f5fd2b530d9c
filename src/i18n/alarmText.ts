import type { Beacon } from '../../contract/records';
import { beaconKind } from '../lib/ais/beacon';
import type { Alarm } from '../lib/alarms/alarm';
import type { Wording } from './wording';

/** The fact, then its figures. */
export type AlarmText = { title: string; figures: string[] };

/** "MOB beacon 972 123 456". */
export function beaconName(mmsi: string, { t, format }: Wording): string {
  return t(`alarms.beacon.${beaconKind(mmsi) ?? 'sart'}`, { mmsi: format.mmsi(mmsi) });
}

/** The name, and whether it is an emergency or a test. */
export function beaconTitle({ mmsi, test }: Beacon, wording: Wording): string {
  return wording.t(test ? 'alarms.distressTest' : 'alarms.distress', {
    beacon: beaconName(mmsi, wording),
  });
}

export function alarmText({ cause, over }: Alarm, wording: Wording): AlarmText {
  const { t, format } = wording;
  const range = (rangeNm: number | null): string[] =>
    rangeNm === null ? [] : [t('alarms.range', { distance: format.shortDistance(rangeNm).text })];

  switch (cause.kind) {
    case 'mob':
      return { title: t('mob.title'), figures: [] };
    case 'distress': {
      const title = beaconTitle(cause, wording);
      if (over) return { title, figures: [t('alarms.beaconSilent')] };
      if (cause.bearingDeg === null) return { title, figures: [] };
      const bearing = t('alarms.bearing', { bearing: format.bearing(cause.bearingDeg).text });
      return { title, figures: [bearing, ...range(cause.rangeNm)] };
    }
    case 'collision': {
      const name = cause.name ?? format.mmsi(cause.mmsi);
      const title = t(cause.closeQuarters ? 'alarms.closeQuarters' : 'alarms.collision', { name });
      if (over) return { title, figures: [t('alarms.collisionOver')] };
      if (cause.cpaNm === null) return { title, figures: range(cause.rangeNm) };
      const cpa = t('alarms.cpa', { distance: format.distance(cause.cpaNm, 1).text });
      return {
        title,
        figures: [cpa, t('alarms.tcpa', { time: format.minutes(cause.tcpaMin).text })],
      };
    }
    case 'anchor': {
      const away = t('alarms.fromAnchor', { distance: format.length(cause.distanceM).text });
      return {
        title: t(over ? 'alarms.anchorOver' : 'alarms.anchor'),
        figures: over ? [] : [away],
      };
    }
    case 'anchorAccuracy': {
      const accuracy = `±${format.length(cause.accuracyM).text}`;
      return {
        title: t('alarms.anchorAccuracy'),
        figures: [over ? t('alarms.accuracyBack') : accuracy],
      };
    }
    case 'positionLost':
      return { title: t(over ? 'alarms.positionBack' : 'alarms.positionLost'), figures: [] };
    case 'fault':
      return {
        title: t('watch.fault.title', { job: t(`watch.fault.jobs.${cause.job}`) }),
        figures: [],
      };
    case 'gatewayLost':
      return { title: t('alarms.gatewayLost'), figures: [] };
    case 'fuel':
      return {
        title: t('alarms.fuel'),
        figures: [t('alarms.fuelLeft', { volume: format.volume(cause.levelL).text })],
      };
  }
}
