import type { Tile } from './tile';

const PLACEHOLDERS = ['{z}', '{x}', '{y}'];

/** Their terms forbid storing tiles in bulk. */
const OPENSTREETMAP_HOSTS = /(^|\.)(openstreetmap\.[a-z]+|osm\.org)$/;
const MAPBOX_HOSTS = /(^|\.)mapbox\.(com|cn)$/;
const OPENSEAMAP_HOSTS = /(^|\.)openseamap\.org$/;

export function tileUrl(template: string, { z, x, y }: Omit<Tile, 'set'>): string {
  return template.replaceAll('{z}', `${z}`).replaceAll('{x}', `${x}`).replaceAll('{y}', `${y}`);
}

/** Reads an address as providers print it and as browsers copy it. */
export function cleanTemplate(typed: string): string {
  const template = typed
    .trim()
    .replace(/\$?(?:\{|%7B)(z|x|y|s|zoom)(?:\}|%7D)/gi, (_, name) => `{${name[0].toLowerCase()}}`)
    // Leaflet's choice of mirrors, and its mark for sharper tiles.
    .replace('{s}', 'a')
    .replace('{r}', '')
    .replace(/^https?:/i, (scheme) => scheme.toLowerCase());
  return template === '' || template.includes('://') ? template : `https://${template}`;
}

/** The host that a request would go to, in its one plain spelling. Null if that is not certain. */
export function hostOf(template: string): string | null {
  try {
    const url = new URL(tileUrl(template, { z: 0, x: 0, y: 0 }));
    const host = url.hostname.toLowerCase().replace(/\.+$/, '');
    const usable = /^https?:$/.test(url.protocol) && !url.username && !url.password;
    return usable && /^[\w.:[\]-]+$/.test(host) ? host : null;
  } catch {
    return null;
  }
}

export function isTemplate(template: string): boolean {
  return (
    hostOf(template) !== null &&
    PLACEHOLDERS.every((placeholder) => template.split('#')[0].includes(placeholder)) &&
    !/[{}\s]/.test(tileUrl(template, { z: 0, x: 0, y: 0 }))
  );
}

/** Why no tiles may be stored from this address, or null if they may. */
export function barToStoring(template: string): 'openStreetMap' | 'mapbox' | 'invalid' | null {
  const host = hostOf(template) ?? '';
  if (OPENSTREETMAP_HOSTS.test(host)) return 'openStreetMap';
  if (MAPBOX_HOSTS.test(host)) return 'mapbox';
  return isTemplate(template) ? null : 'invalid';
}

export const isOpenSeaMap = (template: string): boolean =>
  OPENSEAMAP_HOSTS.test(hostOf(template) ?? '');

/** Tile servers ask every app to name itself. */
export function userAgent(version: string | undefined, system: string): string {
  return `Alidade/${version} (${system})`;
}
