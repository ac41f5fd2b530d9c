import type { Beacon } from '../../contract/records';
import { joined } from '../i18n/joined';
import type { Wording } from '../i18n/wording';
import { beaconKind } from '../lib/ais/beacon';
import type { Target } from '../lib/ais/target';
import type { Alarm } from '../lib/alarms/alarm';
import { whereText } from './whereText';

/** The fact, where to look, and its figures. */
export type AlarmText = { title: string; where?: string; figures: string[] };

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

/** Null while the beacon is sending. */
export function silenceText(
  { silentMs }: Pick<Target, 'silentMs'>,
  { t, format }: Wording,
): string | null {
  return silentMs === null ? null : t('alarms.beaconSilent', { age: format.age(silentMs) });
}

export function alarmText({ cause, over }: Alarm, wording: Wording): AlarmText {
  const { t, format } = wording;

  switch (cause.kind) {
    case 'mob':
      return { title: t('mob.title'), figures: [] };
    case 'distress':
      return {
        title: beaconTitle(cause, wording),
        where: joined(whereText(cause, null, wording), silenceText(cause, wording)),
        figures: [],
      };
    case 'collision': {
      const stage = cause.closeQuarters
        ? 'closeQuarters'
        : cause.clearing
          ? 'clearing'
          : 'collision';
      const title = t(`alarms.${stage}`, { name: cause.name ?? format.mmsi(cause.mmsi) });
      if (over) return { title, figures: [t('alarms.collisionOver')] };
      const where = whereText(cause, cause.passes, wording) ?? t('ais.standing.unjudged');
      if (cause.cpaNm === null) return { title, where, figures: [] };
      const cpa = t('alarms.cpa', { distance: format.distance(cause.cpaNm, 1).text });
      const tcpa = t('alarms.tcpa', { time: format.minutes(cause.tcpaMin).text });
      return { title, where, figures: [cpa, tcpa] };
    }
    case 'anchor': {
      if (over) return { title: t('alarms.anchorOver'), figures: [] };
      const title = t('alarms.anchor');
      if (cause.distanceM === null) return { title, where: t('alarms.positionLost'), figures: [] };
      const away = t('alarms.fromAnchor', { distance: format.length(cause.distanceM).text });
      return { title, figures: [away] };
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
