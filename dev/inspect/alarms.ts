import { loadCapture } from './playCapture';

/** Plays a capture through the real services, and prints each alarm that starts to sound. */
export async function inspectAlarms(file: string, print: (row: object) => void): Promise<void> {
  const { services, time, play } = await loadCapture(file);
  services.alarms.onRaise(({ key, cause }) => {
    print({
      t: time(),
      kind: cause.kind === 'collision' && cause.closeQuarters ? 'closeQuarters' : cause.kind,
      mmsi: 'mmsi' in cause ? cause.mmsi : null,
    });
    services.alarms.acknowledge(key);
  });
  play();
}
