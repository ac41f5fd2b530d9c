import type { PlainHttp } from '../lib/serverAddress';

/** The server that serves the page also answers its calls. */
export const serverUrl: string | undefined = location.origin;

/** Browsers block mixed content. */
export const plainHttp: PlainHttp = location.protocol === 'https:' ? 'loopback' : 'any';
