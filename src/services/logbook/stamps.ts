import type { LatLon, LogEntry } from '../../../contract/records';
import { isoTime } from '../../lib/measures';
import type { Base } from '../base';
import type { Position } from '../receivers/position';
import type { WindService } from '../weather/wind';
import type { Recorder } from './recorder';

type LoggedWind = Pick<LogEntry, 'windKn' | 'windDirDeg'>;

/** The time and the figures that an entry gets from the app. */
export type Stamp = Pick<LogEntry, 't' | 'position' | 'sogKn' | 'cogDeg' | 'runNm'> & LoggedWind;

export function loggedWind(wind: WindService, place: LatLon | null, atMs: number): LoggedWind {
  const forecast = place && wind.at(place, atMs);
  return { windKn: forecast && forecast.speedKn, windDirDeg: forecast && forecast.fromDeg };
}

export function stampNow(
  { device: { clock } }: Base,
  position: Position,
  recorder: Recorder,
  wind: WindService,
): Stamp {
  const fix = position.liveFix();
  const { track, distanceNm } = recorder.state.getState();
  return {
    t: isoTime(clock.now()),
    position: fix,
    sogKn: fix && fix.sogKn,
    cogDeg: fix && fix.cogDeg,
    runNm: track ? (distanceNm ?? undefined) : 0,
    ...loggedWind(wind, fix, clock.now()),
  };
}

/** A track's forecast is fetched only once it runs, so its first entries get their wind later. */
export function addLateWind(
  { stores: { logEntries } }: Base,
  recorder: Recorder,
  wind: WindService,
): void {
  wind.state.subscribe(({ grids }, before) => {
    const { track } = recorder.state.getState();
    if (!track || grids === before.grids) return;
    const completed = logEntries.state
      .getState()
      .items.filter(({ trackId, windKn }) => trackId === track.id && windKn === null)
      .map((entry) => ({ ...entry, ...loggedWind(wind, entry.position, Date.parse(entry.t)) }))
      .filter(({ windKn }) => windKn !== null);
    if (completed.length > 0) logEntries.saveAll(completed);
  });
}
