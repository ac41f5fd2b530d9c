import { createStore } from 'zustand/vanilla';

import type { Mark, Route, Track } from '../../../contract/records';
import { safeFileName } from '../../lib/fileName';
import {
  GPX_MEDIA_TYPE,
  gpxFile,
  markElement,
  MAX_POINTS_WITH_MOTION,
  routeElement,
  trackElement,
} from '../../lib/gpx/write';
import { shelve } from '../../lib/library/entries';
import { tripName } from '../../presenters/tripName';
import type { Readable } from '../../store/readable';
import { readPart } from '../../store/trackPoints';
import type { Base } from '../base';
import type { CurrentWording } from '../wording';

export type Selection = { marks?: Mark[]; routes?: Route[]; tracks?: Track[] };

type ExportJob = { stage: 'writing'; done: number } | { stage: 'failed' };

export type GpxExport = {
  /** Only tracks take long enough to show as a job. */
  state: Readable<{ job: ExportJob | null }>;
  /** Shares or downloads one file. The name is any text, without an extension. */
  send(name: string, selection: Selection): Promise<void>;
  /** Cancels or dismisses the job. */
  close(): void;
};

const partsOf = ({ summary }: Track): number => summary?.partCount ?? 0;

export function createGpxExport({ device, stores }: Base, wording: CurrentWording): GpxExport {
  const state = createStore<{ job: ExportJob | null }>(() => ({ job: null }));
  let latestRun = 0;

  function close(): void {
    latestRun++;
    state.setState({ job: null });
  }

  /** Null if it was cancelled. */
  async function write({
    marks = [],
    routes = [],
    tracks = [],
  }: Selection): Promise<string | null> {
    const run = ++latestRun;
    const elements = [
      ...marks.map(markElement),
      // Folder by folder, since an import takes the folders' order from the file.
      ...shelve(stores.folders.state.getState().items, routes).flatMap((shelf) =>
        shelf.routes.map((route) => routeElement(route, shelf.folder?.name)),
      ),
    ];
    const partCount = tracks.reduce((sum, track) => sum + partsOf(track), 0);
    const pointCount = tracks.reduce((sum, { summary }) => sum + (summary?.pointCount ?? 0), 0);
    const withMotion = pointCount <= MAX_POINTS_WITH_MOTION;
    let partsDone = 0;
    for (const track of tracks) {
      const element = trackElement(tripName(track, wording.state.getState()), withMotion);
      for (let part = 0; part < partsOf(track); part++, partsDone++) {
        if (partsDone > 0)
          state.setState({ job: { stage: 'writing', done: partsDone / partCount } });
        element.add(await readPart(stores.disk, track.id, part));
        if (run !== latestRun) return null;
      }
      elements.push(element.text());
    }
    close();
    return gpxFile(elements);
  }

  return {
    state,
    close,
    async send(name, selection) {
      const content = await write(selection);
      if (content === null) return;
      await device.share
        .file({ name: safeFileName(name, 'gpx'), mediaType: GPX_MEDIA_TYPE, content })
        .catch(() => state.setState({ job: { stage: 'failed' } }));
    },
  };
}
