import { createHash } from 'node:crypto';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { CHART_LAYERS, type Chart, type ChartLayer } from '../../contract/charts';
import { SECOND_MS } from '../../contract/measures';
import type { Clock } from '../clock';
import { listFiles, type StoredFile } from '../storedFiles';
import type { Charts } from './charts';
import { describeFault } from './faults';
import { openTileReader, type TileReader } from './mbtiles';
import { surveyFiles } from './surveyFiles';
import type { SurveyReply } from './worker';

const LIST_EVERY_MS = SECOND_MS;
/** Enough for ordinary files. After that, requests are answered from the files read so far. */
const WAIT_FOR_NEW_FILES_MS = 5 * SECOND_MS;
const VERSION_LENGTH = 12;

type ChartFile = StoredFile & { layer: ChartLayer };
type OpenChart = { file: ChartFile; chart: Chart; reader: TileReader };

const topZoom = ({ chart: { cover } }: OpenChart): number => cover[cover.length - 1].zoom;

function mostDetailedFirst(one: OpenChart, other: OpenChart): number {
  return topZoom(other) - topZoom(one) || other.file.modifiedMs - one.file.modifiedMs;
}

async function listChartFiles(folder: string): Promise<ChartFile[]> {
  const layers = CHART_LAYERS.map(async (layer) =>
    (await listFiles(path.join(folder, layer))).map((file) => ({ ...file, layer })),
  );
  return (await Promise.all(layers)).flat().filter((file) => /\.mbtiles$/i.test(file.path));
}

/** The MBTiles files of a folder. One that cannot be read is left out until it changes. */
export function folderCharts(folder: string, clock: Clock): Charts {
  let open: OpenChart[] = [];
  let knownVersions = new Set<string>();
  /** The last fault of each path, so that a file that is being copied is logged only once. */
  const faults = new Map<string, string>();
  let listedAtMs = -Infinity;
  let updating = false;
  let waited: Promise<unknown> = Promise.resolve();

  function closeWhere(isGone: (file: ChartFile) => boolean): void {
    for (const { file, reader } of open) if (isGone(file)) reader.close();
    open = open.filter(({ file }) => !isGone(file));
  }

  function skip(file: ChartFile, fault: string): void {
    closeWhere((other) => other === file);
    if (faults.get(file.path) === fault) return;
    faults.set(file.path, fault);
    console.warn(`The chart ${path.relative(folder, file.path)} is skipped. ${fault}`);
  }

  function take(file: ChartFile, reply: SurveyReply): void {
    if ('fault' in reply) return skip(file, reply.fault);
    const { readFrom, ...facts } = reply;
    try {
      const added = {
        file,
        chart: { layer: file.layer, ...facts },
        reader: openTileReader(readFrom),
      };
      open = [...open, added].sort(mostDetailedFirst);
      faults.delete(file.path);
    } catch (error) {
      skip(file, describeFault(error));
    }
  }

  async function update(): Promise<void> {
    const files = await listChartFiles(folder);
    const added = files.filter(({ version }) => !knownVersions.has(version));
    knownVersions = new Set(files.map(({ version }) => version));
    closeWhere(({ version }) => !knownVersions.has(version));
    if (added.length > 0) await surveyFiles(added, take);
  }

  function lookForChanges(): Promise<unknown> {
    if (updating || Math.abs(clock.now() - listedAtMs) < LIST_EVERY_MS) return waited;
    updating = true;
    const updated = update()
      .catch((error: Error) => console.warn(`The charts cannot be read. ${error.message}`))
      .finally(() => {
        updating = false;
        listedAtMs = clock.now();
      });
    waited = Promise.race([updated, sleep(WAIT_FOR_NEW_FILES_MS, null, { ref: false })]);
    return waited;
  }

  void lookForChanges();

  return {
    async list() {
      await lookForChanges();
      const files = open.map(({ file }) => file.version).join('\n');
      return {
        version: createHash('sha256').update(files).digest('hex').slice(0, VERSION_LENGTH),
        charts: open.map(({ chart }) => chart),
      };
    },
    async tile(address) {
      await lookForChanges();
      for (const { file, reader } of open) {
        if (file.layer !== address.layer) continue;
        try {
          const image = reader.read(address);
          if (image) return image;
        } catch (error) {
          skip(file, describeFault(error));
        }
      }
      return updating ? 'unsure' : null;
    },
  };
}
