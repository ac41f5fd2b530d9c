import { createStore } from 'zustand/vanilla';

import { MAX_GRIB_BYTES } from '../../../contract/wind';
import type { PickedFile } from '../../lib/ports';
import { headOf, isSameWind, type GridHead } from '../../lib/wind/grid';
import { MAX_IMPORTS, type GribRefusal } from '../../lib/wind/refusal';
import type { Readable } from '../../store/readable';
import type { Base } from '../base';
import type { WindCache } from './windCache';

/** How much of the whole is done when each stage begins. */
const SENDING_FROM = 0.2;
const STORING_FROM = 0.7;

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];

function isZip(bytes: ArrayBuffer): boolean {
  const start = new Uint8Array(bytes);
  return ZIP_SIGNATURE.every((byte, index) => start[index] === byte);
}

type Stage =
  | { stage: 'reading' | 'sending' | 'storing'; done: number }
  | { stage: 'refused'; refusal: GribRefusal }
  | { stage: 'imported'; head: GridHead };

export type GribImport = {
  state: Readable<{ job: (Stage & { fileName: string }) | null }>;
  pick(): Promise<void>;
  /** Takes the place of the open job. */
  importFile(file: PickedFile): Promise<void>;
  /** Cancels or dismisses the open job. */
  close(): void;
};

export function createGribImport({ device, server }: Base, cache: WindCache): GribImport {
  const state = createStore<ReturnType<GribImport['state']['getState']>>(() => ({ job: null }));
  let running: AbortController | null = null;

  function close(): void {
    running?.abort();
    state.setState({ job: null });
  }

  async function eraseEarlierCopies({ id, bbox }: GridHead): Promise<void> {
    await cache.load(bbox);
    const imports = cache.state.getState().grids.filter(({ origin }) => origin.kind === 'import');
    const added = imports.find((grid) => grid.id === id);
    const copies = imports.filter((grid) => added && grid !== added && isSameWind(grid, added));
    const heads = cache.state
      .getState()
      .heads.filter((head) => copies.some((copy) => copy.id === head.id));
    await Promise.all(heads.map(cache.erase));
  }

  async function read(file: PickedFile, signal: AbortSignal): Promise<void> {
    const fileName = file.name;
    function show(stage: Stage): boolean {
      if (!signal.aborted) state.setState({ job: { ...stage, fileName } });
      return !signal.aborted;
    }
    const refuse = (refusal: GribRefusal): void => void show({ stage: 'refused', refusal });

    if (file.size > MAX_GRIB_BYTES) return refuse('overSize');
    show({ stage: 'reading', done: 0 });
    const bytes = await file.arrayBuffer().catch(() => null);
    if (!bytes) return refuse('unreadable');
    if (bytes.byteLength === 0) return refuse('empty');
    if (isZip(bytes)) return refuse('zipped');

    if (!show({ stage: 'sending', done: SENDING_FROM })) return;
    const answer = await server.current().grib(bytes, { signal });
    if (!answer.ok) return refuse(answer.problem);

    const head = headOf(answer.value, {
      id: device.newId(),
      origin: { kind: 'import', fileName },
      storedMs: device.clock.now(),
    });
    const added = await cache.add(head, answer.value, (done) =>
      show({ stage: 'storing', done: STORING_FROM + done * (1 - STORING_FROM) }),
    );
    if (!added) return;
    await eraseEarlierCopies(head);
    show({ stage: 'imported', head });
  }

  function refuseUnpicked(refusal: GribRefusal): void {
    state.setState({ job: { stage: 'refused', refusal, fileName: '' } });
  }

  async function importChosen(choose: () => Promise<PickedFile | null>): Promise<void> {
    close();
    const imports = cache.state.getState().heads.filter(({ origin }) => origin.kind === 'import');
    if (imports.length >= MAX_IMPORTS) return refuseUnpicked('tooMany');
    const { signal } = (running = new AbortController());
    // A phone's picker fails on a file that is only in the cloud.
    const file = await choose().catch(() => refuseUnpicked('unreadable'));
    if (file) await read(file, signal);
  }

  return {
    state,
    close,
    pick: () => importChosen(() => device.pickFile()),
    importFile: (file) => importChosen(async () => file),
  };
}
