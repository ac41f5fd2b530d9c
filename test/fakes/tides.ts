import { failingBackend } from '../../src/lib/backend';
import { HOUR_MS, isoTime, MINUTE_MS } from '../../src/lib/measures';
import { launch } from './app';
import { fakeDevice, START } from './device';

/** A tide of twelve hours with high water at START, at a station just where it is asked for. */
export function predict({ lat, lon, from, days, station }, amplitudeM = 2) {
  const curve = Array.from({ length: days * 96 + 1 }, (_, step) => {
    const atMs = Date.parse(from) + step * 15 * MINUTE_MS;
    return {
      t: isoTime(atMs),
      heightM: amplitudeM * Math.cos(((atMs - START) / (6 * HOUR_MS)) * Math.PI),
    };
  });
  const events = curve
    .filter(({ heightM }) => Math.abs(heightM) > amplitudeM * 0.9999)
    .map((sample) => ({ ...sample, kind: sample.heightM > 0 ? 'HW' : 'LW' }));
  const about = { name: 'Quay', datum: 'LAT', attribution: 'Test', distanceNm: 0, fetchedAt: from };
  return {
    ...about,
    stationId: station ?? `at ${lat}`,
    lat,
    lon,
    validUntil: curve.at(-1).t,
    curve,
    events,
  };
}

export async function launchOnline() {
  const tides = jest.fn(async (query) => ({ ok: true, value: predict(query) }));
  return launch({ ...fakeDevice(), backend: { ...failingBackend('unreachable'), tides } });
}
