import type { TileLayer, TileSource } from '../../src/lib/ports';
import { LOOPBACK, type Ports } from '../addresses';

const LIVE_KEY = 'alidade-dev-live-tiles';

export function simulatedTiles(real: TileSource, ports: Ports): TileSource {
  const template = (layer: TileLayer): string =>
    `http://${LOOPBACK}:${ports.standIns}/tiles/${layer}/{z}/{x}/{y}.png`;
  const credits = [{ text: 'Simulated', url: null }];
  return {
    ...real,
    templates: {
      base: template('base'),
      seamarks: template('seamarks'),
      satellite: template('satellite'),
    },
    credits: { base: credits, seamarks: [], satellite: credits },
  };
}

export function liveTilesChosen(): boolean {
  return localStorage.getItem(LIVE_KEY) === 'true';
}

/** The app is handed its tiles at start-up, so it restarts. */
export function chooseLiveTiles(live: boolean): void {
  localStorage.setItem(LIVE_KEY, String(live));
  location.reload();
}
