import { inspectAlarms } from './alarms';
import { inspectGpx } from './gpx';
import { inspectHelm } from './helm';
import { inspectNmea } from './nmea';
import { inspectTexts } from './texts';

/** Each command reads a file or a catalogue with the app's own code and hands `print` one row at a time. */
type Command = (file: string, print: (row: object) => void) => void | Promise<void>;

const COMMANDS = new Map<string, Command>([
  ['nmea', inspectNmea],
  ['alarms', inspectAlarms],
  ['helm', inspectHelm],
  ['gpx', inspectGpx],
  ['texts', inspectTexts],
]);

async function main([name, file]: string[]): Promise<void> {
  const command = COMMANDS.get(name);
  if (!command || !file) {
    throw new Error(`Usage: npm run -s inspect -- ${[...COMMANDS.keys()].join('|')} FILE|LANGUAGE`);
  }
  await command(file, (row) => console.log(JSON.stringify(row)));
}

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
