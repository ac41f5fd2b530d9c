import { createStore } from 'zustand/vanilla';

import { planImport, type Plan } from '../../lib/gpx/plan';
import type { readGpx } from '../../lib/gpx/read';
import { GpxRefused, MAX_FILE_MB, type Refusal } from '../../lib/gpx/refusal';
import type { Update } from '../../lib/gpx/updates';
import { titleOf } from '../../lib/gpx/values';
import { createLatePart } from '../../lib/latePart';
import { isOwnMark } from '../../lib/marks';
import { unreadableFile } from '../../lib/openedFile';
import type { PickedFile } from '../../lib/ports';
import { between, type Steps } from '../../lib/steps';
import { tripName } from '../../presenters/tripName';
import { clearUpImport, storeImported } from '../../store/imported';
import { untilLoaded } from '../../store/openStores';
import type { Readable } from '../../store/readable';
import type { Base } from '../base';
import type { CurrentWording } from '../wording';

/** The larger megabyte, so that no system shows a refused file as under the limit. */
const MAX_FILE_BYTES = MAX_FILE_MB * 2 ** 20;
const READING_SHARE = 0.7;

type Stage =
  | { stage: 'reading' | 'storing'; done: number }
  | { stage: 'refused'; refusal: Refusal }
  | { stage: 'summary'; plan: Plan };

/** What to say of a file that is not GPX. */
type OtherKind = 'notGpx' | 'notGpxOrGrib';

type ImportJob = Stage & { fileName: string };

export type GpxImport = {
  state: Readable<{ job: ImportJob | null }>;
  pick(): Promise<void>;
  /** Reads a file as far as its summary. While another is open, it waits its turn. */
  importFile(file: PickedFile, otherKind?: OtherKind): Promise<void>;
  /** Stores the plan or a part of it, and the chosen updates. Resolves to false if cancelled. */
  add(plan: Plan, updates?: Update[]): Promise<boolean>;
  /** Cancels or dismisses the open job. */
  close(): void;
};

export function createGpxImport(
  { device, stores, pulse }: Base,
  wording: CurrentWording,
): GpxImport {
  const state = createStore<{ job: ImportJob | null }>(() => ({ job: null }));
  const reader = createLatePart(async () => (await import('../../lib/gpx/read')).readGpx);
  /** The first is the open one. */
  const queue: { file: PickedFile; otherKind: OtherKind }[] = [];
  void clearUpImport(stores, stores.importing.state.getState().trackIds);

  function show(stage: Stage): void {
    state.setState({ job: { ...stage, fileName: queue[0].file.name } });
  }

  /** Resolves to whether the job was still open at the end. */
  async function work(stage: 'reading' | 'storing', steps: Steps<void>): Promise<boolean> {
    const [turn] = queue;
    // Leaving the loop ends the steps, which then clean up.
    for (const done of steps) {
      show({ stage, done });
      if (stage === 'storing') await stores.disk.flush();
      await pulse.nextTurn();
      if (queue[0] !== turn) return false;
    }
    return true;
  }

  function* summarise(reading: ReturnType<typeof readGpx>): Steps<void> {
    const contents = yield* between(0, READING_SHARE, reading);
    contents.name ||= titleOf(queue[0].file.name);
    const words = wording.state.getState();
    const stored = {
      routes: stores.routes.state.getState().items,
      // An export gives an unnamed trip the name that it is shown by.
      tracks: stores.tracks.state
        .getState()
        .items.map((trip) => ({ ...trip, name: tripName(trip, words) })),
      marks: stores.marks.state.getState().items.filter(isOwnMark),
    };
    const planning = planImport(contents, stored, (kind, number) =>
      words.t(`gpx.numbered.${kind}`, { number }),
    );
    show({ stage: 'summary', plan: yield* between(READING_SHARE, 1, planning) });
  }

  async function readFirst(): Promise<void> {
    const [turn] = queue;
    if (turn.file.size > MAX_FILE_BYTES) {
      return show({ stage: 'refused', refusal: { reason: 'tooLarge', limit: MAX_FILE_MB } });
    }
    show({ stage: 'reading', done: 0 });
    try {
      const read = await reader.load().catch(() => {
        throw new GpxRefused({ reason: 'notLoaded' });
      });
      const bytes = new Uint8Array(await turn.file.arrayBuffer());
      // What is stored already must be known, or it would be added again.
      await untilLoaded(stores);
      if (queue[0] === turn) await work('reading', summarise(read(bytes)));
    } catch (error) {
      const cause: Refusal = error instanceof GpxRefused ? error.refusal : { reason: 'unreadable' };
      const refusal = cause.reason === 'notGpx' ? { reason: turn.otherKind } : cause;
      if (queue[0] === turn) show({ stage: 'refused', refusal });
    }
  }

  async function importFile(file: PickedFile, otherKind: OtherKind = 'notGpx'): Promise<void> {
    if (queue.push({ file, otherKind }) === 1) await readFirst();
  }

  function close(): void {
    queue.shift();
    if (queue.length > 0) void readFirst();
    else state.setState({ job: null });
  }

  return {
    state,
    importFile,
    close,
    async pick() {
      // A phone's picker fails on a file that is only in the cloud.
      const file = await device.pickFile().catch(unreadableFile);
      if (file) await importFile(file);
    },
    async add(plan, updates = []) {
      if (state.getState().job?.stage !== 'summary') return false;
      show({ stage: 'storing', done: 0 });
      const added = await work('storing', storeImported(device, stores, plan, updates));
      if (added) close();
      return added;
    },
  };
}
