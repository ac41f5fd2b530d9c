import { hostOf } from './charts/address';

/** The hosts that the system lets the app call without TLS. */
export type PlainHttp = 'any' | 'local' | 'loopback' | 'none';

const LOOPBACK_HOST = /^(localhost|127(\.\d+){3}|\[::1\])$/;
const PRIVATE_IP = /^((10\.\d+|192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+){2}|\[f[cd]\w\w:.*\])$/;
const LOCAL_NAME = /^[\w-]+$|\.local$/;

const isLocal = (host: string): boolean =>
  [LOOPBACK_HOST, PRIVATE_IP, LOCAL_NAME].some((pattern) => pattern.test(host));

/** An address as it was typed or pasted, in its one spelling. Null if it is none. */
export function readServerAddress(typed: string): string | null {
  // A phone's keyboard puts a space after each full stop.
  const text = typed.replace(/\s/g, '');
  const hasScheme = /^https?:\/|:\/\//i.test(text);
  const secure = hasScheme ? text : `https://${text}`;
  const host = hostOf(secure);
  if (!host || /^https?$/.test(host)) return null;
  // A server on the boat's network seldom has a certificate.
  const isPlain = !hasScheme && isLocal(host) && !/:8?443\b/.test(text);
  const { protocol, port, pathname } = new URL(isPlain ? `http://${text}` : secure);
  return `${protocol}//${host}${port && `:${port}`}${pathname.replace(/\/+$/, '')}`;
}

export function mayCall(address: string, plainHttp: PlainHttp): boolean {
  const host = hostOf(address) ?? '';
  const allowed = {
    any: true,
    local: isLocal(host),
    loopback: LOOPBACK_HOST.test(host),
    none: false,
  };
  return !address.startsWith('http:') || allowed[plainHttp];
}

/** Whether others on the network can read what is sent there. Loopback never leaves the device. */
export const isExposed = (address: string): boolean => !mayCall(address, 'loopback');
