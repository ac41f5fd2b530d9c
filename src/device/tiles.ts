import { imageType } from '../../contract/images';
import { SECOND_MS } from '../lib/measures';
import type { TileSource } from '../lib/ports';

const OPENSTREETMAP_URL = 'https://tile.openstreetmap.org/{z}/{x}/{y}.png';
const OPENSEAMAP_URL = 'https://tiles.openseamap.org/seamark/{z}/{x}/{y}.png';
const MAPBOX_SATELLITE_URL = 'https://api.mapbox.com/v4/mapbox.satellite/{z}/{x}/{y}@2x.jpg90';

const OPENSTREETMAP_CREDIT = {
  text: '© OpenStreetMap',
  url: 'https://www.openstreetmap.org/copyright',
};

/** A server that draws tiles on demand can take many seconds over the first. */
const TIMEOUT_MS = 30 * SECOND_MS;
/** A slower tile counts as missing, as the chart has no base while it loads. */
const SHOW_TIMEOUT_MS = 5 * SECOND_MS;

/** An empty setting counts as unset, as it does in a `.env` file with its values left blank. */
type BuildSettings = {
  baseUrl?: string;
  seamarksUrl?: string;
  mapboxToken?: string;
  headers?: Record<string, string>;
};

export function createTiles({
  baseUrl,
  seamarksUrl,
  mapboxToken,
  headers,
}: BuildSettings): TileSource {
  return {
    templates: {
      base: baseUrl || OPENSTREETMAP_URL,
      seamarks: seamarksUrl || OPENSEAMAP_URL,
      satellite: mapboxToken ? `${MAPBOX_SATELLITE_URL}?access_token=${mapboxToken}` : null,
    },
    credits: {
      base: [OPENSTREETMAP_CREDIT],
      seamarks: [{ text: '© OpenSeaMap', url: 'https://www.openseamap.org' }],
      satellite: [
        { text: '© Mapbox', url: 'https://www.mapbox.com/about/maps' },
        OPENSTREETMAP_CREDIT,
        { text: '© Maxar', url: 'https://www.maxar.com' },
        // Mapbox prescribes this link and its wording.
        { text: 'Improve this map', url: 'https://apps.mapbox.com/feedback/' },
      ],
    },
    canShow: (url, cache) =>
      fetch(url, { headers, cache, signal: AbortSignal.timeout(SHOW_TIMEOUT_MS) })
        .then(
          async (response) =>
            response.ok && imageType(new Uint8Array(await response.arrayBuffer())) !== null,
        )
        .catch(() => false),
    async fetch(url, signal) {
      const response = await fetch(url, {
        headers,
        // A redirect could lead to a server that forbids downloads.
        redirect: 'manual',
        // A cached error page would fail every retry.
        cache: 'no-store',
        signal: AbortSignal.any([signal, AbortSignal.timeout(TIMEOUT_MS)]),
      });
      return {
        status: response.status,
        bytes: new Uint8Array(await response.arrayBuffer()),
        retryAfter: response.headers.get('Retry-After'),
      };
    },
  };
}
