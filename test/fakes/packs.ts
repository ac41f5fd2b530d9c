import { tilesOf } from '../../src/lib/charts/extent';
import { tileKey } from '../../src/lib/charts/tile';
import { settle } from './app';

export const packsOf = (app) => app.packs.state.getState().packs;
export const packOf = (app) => packsOf(app)[0];
export const storedKeys = (app) => [...app.device.tileStore.stored.keys()].sort();
export const keysOf = (pack) => [...tilesOf(pack)].flat().map(tileKey).sort();
export const routeAt = (app, lon) => app.saveRoute([50.7, 50.72].map((lat) => [lat, lon]));

export async function store(app, route) {
  app.packs.store(route, await app.packs.estimate(route.waypoints));
}

export async function pass(app, seconds = 1) {
  await settle();
  for (let second = 0; second < seconds; second++) {
    app.wait(1);
    // Erasing goes in turns.
    for (let turn = 0; turn < 5; turn++) await settle();
  }
}

export const hang = (_url, signal) =>
  new Promise((_, fail) => signal.addEventListener('abort', fail));
