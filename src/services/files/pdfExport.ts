import type { Track } from '../../../contract/records';
import type { PrintedSketch, Printout } from '../../lib/printout';
import { logbookPrintout } from '../../presenters/pdf/logbookPrintout';
import { planPrintout, type SketchedPlan } from '../../presenters/pdf/planPrintout';
import { untilLoaded } from '../../store/openStores';
import type { Base } from '../base';
import type { Logbook } from '../logbook/logbook';
import type { Recorder } from '../logbook/recorder';
import type { OwnVessel } from '../vessel/vessel';
import type { CurrentWording } from '../wording';

/** The name has no extension. */
export type NamedPdf = { name: string; content: Uint8Array };

/** The documents that the app prints, in its present language. */
export type PdfExport = {
  logbook(track: Track, sketch?: PrintedSketch): Promise<NamedPdf>;
  plan(shown: SketchedPlan): Promise<NamedPdf>;
};

export function createPdfExport(
  { device, stores }: Base,
  wording: CurrentWording,
  recorder: Recorder,
  logbook: Logbook,
  ownVessel: OwnVessel,
): PdfExport {
  async function print(printout: Printout): Promise<NamedPdf> {
    return {
      name: `${printout.kind} – ${printout.title}`,
      content: await device.pdf.render(printout),
    };
  }

  return {
    async plan(shown) {
      const { vessel } = ownVessel.state.getState();
      return print(planPrintout(shown, vessel, device.clock.now(), wording.state.getState()));
    },
    async logbook(track, sketch) {
      await untilLoaded(stores);
      await logbook.settled();
      const logged = logbook.state.getState().items.filter(({ trackId }) => trackId === track.id);
      const runs = await logbook.measure(logged);
      const trip = {
        track,
        totals: recorder.totals(track),
        sketch,
        entries: logged.map((entry) => ({ ...entry, runNm: entry.runNm ?? runs.get(entry.id) })),
        ...recorder.aboard(track),
      };
      return print(logbookPrintout(trip, device.clock.now(), wording.state.getState()));
    },
  };
}
