import type { Track } from '../../contract/records';
import { logbookPrintout } from '../i18n/logbookPrintout';
import { planPrintout, type SketchedPlan } from '../i18n/planPrintout';
import type { Printout } from '../lib/printout';
import type { Base } from './base';
import type { Fuel } from './fuel';
import type { Recorder } from './recorder';
import type { CurrentWording } from './wording';

/** The name has no extension. */
export type NamedPdf = { name: string; content: Uint8Array };

/** The documents that the app prints, in its present language. */
export type Paper = {
  logbook(track: Track): Promise<NamedPdf>;
  plan(shown: SketchedPlan): Promise<NamedPdf>;
};

export function createPaper(
  { device, stores }: Base,
  wording: CurrentWording,
  recorder: Recorder,
  fuel: Fuel,
): Paper {
  async function print(printout: Printout): Promise<NamedPdf> {
    return {
      name: `${printout.kind} – ${printout.title}`,
      content: await device.pdf.render(printout),
    };
  }

  return {
    async plan(shown) {
      const { vessel } = fuel.state.getState();
      return print(planPrintout(shown, vessel, device.clock.now(), wording.state.getState()));
    },
    async logbook(track) {
      const trip = {
        track,
        totals: recorder.totals(track),
        entries: stores.logEntries.state.getState().items,
        ...recorder.aboard(track),
      };
      return print(logbookPrintout(trip, device.clock.now(), wording.state.getState()));
    },
  };
}
