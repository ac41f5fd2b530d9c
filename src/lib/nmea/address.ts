import type { GatewayAddress } from '../settings';

const WRITTEN_ADDRESS = /^(?:(tcp|udp)(?::\/\/| +)|https?:\/\/)?([^\s:/]*)(?: *[: ] *(\d+))?\/?$/;
const LOOKS_NUMERIC = /^[\d.,]+$/;
const HOST_NAME = /^[a-z\d][\w-]*(\.[a-z\d][\w-]*)*\.?$/;
const MAX_HOST_LENGTH = 253;

/** UDP listens to whoever sends, but TCP has to be told whom to call. */
export function isUsableAddress({ protocol, host }: GatewayAddress): boolean {
  return protocol === 'udp' || host !== '';
}

/** Keypads may offer only a comma, and plotters pad with zeros that a resolver reads as octal. */
function readIpAddress(text: string): string | null {
  const parts = text.split(/[.,]/);
  const valid = parts.length === 4 && parts.every((part) => part !== '' && Number(part) <= 255);
  return valid ? parts.map(Number).join('.') : null;
}

function readHost(text: string): string | null {
  if (LOOKS_NUMERIC.test(text)) return readIpAddress(text);
  return text === '' || HOST_NAME.test(text) ? text : null;
}

/**
 * Reads a host as it is typed or copied from a manual: "192.168.1.1", "192.168.1.1:10110" or
 * "tcp://boat.local:2000". Protocol and port are undefined unless the text names them.
 */
export function readWrittenAddress(
  text: string,
): (Partial<GatewayAddress> & { host: string }) | null {
  const parts = text.length <= MAX_HOST_LENGTH && WRITTEN_ADDRESS.exec(text.trim().toLowerCase());
  if (!parts) return null;
  const [, protocol, written, port] = parts;
  const host = readHost(written);
  if (host === null) return null;
  return {
    host,
    protocol: protocol === 'tcp' || protocol === 'udp' ? protocol : undefined,
    port: port ? Number(port) : undefined,
  };
}
