import { reliableCourseDeg } from '../../src/lib/fix';
import { loadCapture } from './playCapture';

/** Plays a capture with a track recording. Prints each second that has a fix, and the end. */
export async function inspectHelm(file: string, print: (row: object) => void): Promise<void> {
  const { services, time, play } = await loadCapture(file);
  const { position, recorder, sounder } = services;
  let fixed = false;

  function printCockpit(): void {
    const known = position.state.getState().fix;
    const live = position.liveFix();
    print({
      t: time(),
      lat: known && known.lat,
      lon: known && known.lon,
      sogKn: live && live.sogKn,
      cogDeg: live && reliableCourseDeg(live),
      trackNm: recorder.state.getState().distanceNm,
      depthM: sounder.state.getState().depth?.depthM ?? null,
    });
  }

  position.onFix(() => (fixed = true));
  recorder.start();
  play(() => {
    if (fixed) printCockpit();
    fixed = false;
  });
  printCockpit();
}
