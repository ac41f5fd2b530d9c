import { gatewayAddressSchema } from '../../src/lib/settings';

const QUERY_KEYS = ['scenario', 'port'];

export type Scenario = { name: 'demo' } | { name: 'empty' } | { name: 'external'; port: number };

export function readScenario(): Scenario {
  const query = new URLSearchParams(location.search);
  const name = query.get('scenario') ?? 'demo';
  if (name === 'demo' || name === 'empty') return { name };
  const port = gatewayAddressSchema.shape.port.safeParse(Number(query.get('port')));
  if (name === 'external' && port.success) return { name, port: port.data };
  throw new Error('No such scenario. Open /, /?scenario=empty or /?scenario=external&port=N.');
}

/**
 * Keeps the scenario in the address bar, so that a reload or a copied link opens the same one,
 * although the app's navigation rewrites the address and knows nothing of scenarios.
 */
export function keepScenarioInAddress(): void {
  const kept = [...new URLSearchParams(location.search)].filter(([key]) =>
    QUERY_KEYS.includes(key),
  );
  if (kept.length === 0) return;

  const replaceState = history.replaceState.bind(history);
  for (const method of ['pushState', 'replaceState'] as const) {
    const write = history[method].bind(history);
    history[method] = (state, title, appUrl) => {
      const url = new URL(appUrl ?? '', location.href);
      for (const [key, value] of kept) url.searchParams.set(key, value);
      write({ ...state, appUrl: appUrl?.toString() }, title, url);
    };
  }

  // On going back, navigation recognises an entry only by the very address that it wrote.
  addEventListener('popstate', ({ state }) => {
    replaceState(state, '', state?.appUrl);
    setTimeout(() => history.replaceState(history.state, '', history.state?.appUrl));
  });
}
