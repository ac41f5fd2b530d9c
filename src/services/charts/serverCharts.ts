import type { ChartLayer, ChartList } from '../../../contract/charts';
import { NO_CHARTS } from '../../lib/backend';
import { MINUTE_MS } from '../../lib/measures';
import type { Readable } from '../../store/readable';
import type { Base } from '../base';

const REFRESH_MS = 10 * MINUTE_MS;
const RETRY_MS = MINUTE_MS;

/** The charts that our own server has, as it last listed them. */
export type ServerCharts = {
  state: Readable<ChartList>;
  /** Asks now, and from then on every so often. */
  refresh(): Promise<void>;
  /** The `{z}/{x}/{y}` address of a layer. */
  template(layer: ChartLayer, version: string): string;
};

export function createServerCharts({ device, server, stores, pulse }: Base): ServerCharts {
  const { clock } = device;
  const { state, update } = stores.serverCharts;
  let asking: Promise<void> | null = null;
  let dueAt = Infinity;

  async function ask(): Promise<void> {
    const backend = server.current();
    const answer = await backend.charts();
    if (backend !== server.current()) return;
    asking = null;
    dueAt = clock.monotonic() + (answer.ok ? REFRESH_MS : RETRY_MS);
    // A list that is saved again would redraw the chart.
    if (answer.ok && JSON.stringify(answer.value) !== JSON.stringify(state.getState())) {
      update(answer.value);
    }
  }

  const refresh = (): Promise<void> => (asking ??= ask());
  server.state.subscribe(() => {
    update(NO_CHARTS);
    asking = ask();
  });
  pulse.onBeat(() => {
    if (clock.monotonic() >= dueAt) void refresh();
  });

  return {
    state,
    refresh,
    template: (layer, version) =>
      `${server.current().address}/charts/${layer}/{z}/{x}/{y}?v=${encodeURIComponent(version)}`,
  };
}
