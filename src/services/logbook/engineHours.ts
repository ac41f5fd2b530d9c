import { engineMsOf, ranFromStart, type EngineMark } from '../../lib/log/engine';
import { spanOfTrack } from '../../lib/log/times';
import type { Base } from '../base';
import type { Recorder } from './recorder';
import { readUnderWay } from './trackReadings';

/**
 * Counts a trip's engine hours anew after its engine entries were changed. Resolves to the state
 * that the log now ends in, if that is another than before.
 */
export async function recountEngine(
  { device: { clock }, stores: { disk, tracks } }: Base,
  recorder: Recorder,
  trackId: string,
  [before, after]: [EngineMark[], EngineMark[]],
): Promise<boolean | null> {
  const asked = tracks.get(trackId);
  const motor = asked && recorder.aboard(asked).vessel?.type === 'motor';
  const underWay = motor ? await readUnderWay(disk, trackId) : [];
  const track = tracks.get(trackId);
  if (!track) return null;

  const trip = { span: spanOfTrack(track, clock.now()), underWay };
  const onAtStart =
    track.engineAtStart ?? ranFromStart(before, recorder.totals(track).engineMs ?? 0, trip);
  const [wasMs, isMs] = [before, after].map((marks) => engineMsOf(marks, onAtStart, trip));
  if (isMs !== wasMs || track.engineAtStart !== undefined)
    recorder.setEngineHours(track, isMs, onAtStart);
  const [wasOn, isOn] = [before, after].map((marks) => marks.at(-1)?.on ?? onAtStart);
  return isOn === wasOn ? null : isOn;
}
