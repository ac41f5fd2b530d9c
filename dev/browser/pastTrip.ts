import type { LatLon, Manoeuvre } from '../../contract/records';
import { failingBackend } from '../../src/lib/backend';
import { bearingDeg, destination, distanceNm } from '../../src/lib/geo/sphere';
import { DAY_MS, HOUR_MS } from '../../src/lib/measures';
import type { Device } from '../../src/lib/ports';
import { startServices } from '../../src/services/startServices';
import { createManualClock } from '../headless/clock';
import { createMemoryFiles } from '../headless/files';
import { createHandFedPosition } from '../headless/position';

const FIX_EVERY_MS = 30_000;
const DAYS_AGO = 6;

/** A stretch at one speed, and what is logged at its end. */
type Stretch = LatLon & { sogKn: number; logs?: Manoeuvre[]; note?: string };

const BERTH = { lat: 50.7095, lon: -1.5005 };
/** A beat up the western Solent against a north-easterly. */
const STRETCHES: Stretch[] = [
  { lat: 50.717, lon: -1.492, sogKn: 3.6, logs: ['sailsUp', 'engineOff'] },
  { lat: 50.739, lon: -1.481, sogKn: 5.2 },
  { lat: 50.7345, lon: -1.43, sogKn: 5.6, note: 'Tacked off Hamstead Ledge. NE 4, freshening.' },
  { lat: 50.758, lon: -1.417, sogKn: 5.9, logs: ['reef'] },
  { lat: 50.749, lon: -1.362, sogKn: 5.4 },
  { lat: 50.773, lon: -1.351, sogKn: 5.5, note: 'Two porpoises off Lepe Spit.' },
  { lat: 50.7705, lon: -1.318, sogKn: 5.3 },
  { lat: 50.778, lon: -1.314, sogKn: 5 },
  { lat: 50.7745, lon: -1.299, sogKn: 4.4, logs: ['engineOn', 'sailsDown'] },
  { lat: 50.7665, lon: -1.2965, sogKn: 2.8, logs: ['moored', 'engineOff'] },
];

/** Sails last week's trip through the app's own services, in memory, and stores what they wrote. */
export async function sailPastTrip(device: Device): Promise<void> {
  const clock = createManualClock(
    new Date(device.clock.now() - DAYS_AGO * DAY_MS).setHours(9, 40, 0, 0),
  );
  const texts = new Map<string, string>();
  const { deliver, ...position } = createHandFedPosition();
  const { recorder, logbook, fuel, trips, disk } = await startServices({
    ...device,
    backend: failingBackend('unreachable'),
    clock,
    files: createMemoryFiles(texts),
    gateway: null,
    position,
  });

  let boat: LatLon = BERTH;
  function lieStill(): void {
    clock.skip(FIX_EVERY_MS);
    deliver({ ...boat, sogKn: 0, cogDeg: null, accuracyM: 4 });
  }

  lieStill();
  const { id } = recorder.start();
  fuel.setEngine(true);
  for (const { sogKn, logs = [], note, ...end } of STRETCHES) {
    const stepNm = (sogKn * FIX_EVERY_MS) / HOUR_MS;
    for (let step = 0; distanceNm(boat, end) > stepNm; step++) {
      const cogDeg = (bearingDeg(boat, end) ?? 0) + 5 * Math.sin(step / 2);
      boat = destination(boat, cogDeg, stepNm);
      clock.skip(FIX_EVERY_MS);
      deliver({ ...boat, sogKn, cogDeg, accuracyM: 4 });
    }
    if (note) logbook.add({ type: 'custom' }, note);
    for (const manoeuvre of logs) {
      if (manoeuvre === 'moored') lieStill();
      if (manoeuvre.startsWith('engine')) fuel.setEngine(manoeuvre === 'engineOn');
      else logbook.add({ type: 'manoeuvre', manoeuvre });
    }
  }
  recorder.stop();
  trips.rename(id, 'Yarmouth – Cowes');

  await disk.flush();
  await Promise.all(
    [...texts]
      .filter(([path]) => /^(tracks|log)\b/.test(path))
      .map(([path, text]) => device.files.write(path, text)),
  );
}
