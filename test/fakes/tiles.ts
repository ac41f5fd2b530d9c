import { Buffer } from 'node:buffer';

/** One clear pixel. */
export const TILE = new Uint8Array(
  Buffer.from(
    'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNgYGBgAAAABQABeqhXUAAAAABJRU5ErkJggg==',
    'base64',
  ),
);

export const answer = (status, bytes = new Uint8Array(), retryAfter = null) => ({
  status,
  bytes,
  retryAfter,
});

/** Gives one fixed tile, but a 404 for every other row of seamarks, until `respond` is replaced. */
export function fakeTileSource() {
  const source = {
    templates: {
      base: 'https://base.test/{z}/{x}/{y}.png',
      seamarks: 'https://seamarks.test/{z}/{x}/{y}.png',
      satellite: null,
    },
    credits: { base: [{ text: '© Test', url: null }], seamarks: [], satellite: [] },
    /** Every address ever asked for. */
    asked: [],
    respond: (url, _signal) =>
      /seamarks.*[13579]\.png/.test(url) ? answer(404) : answer(200, TILE),
    canShow: async () => true,
    async fetch(url, signal) {
      source.asked.push(url);
      return source.respond(url, signal);
    },
  };
  return source;
}
