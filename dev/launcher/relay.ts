import type { Server } from 'node:http';
import { type WebSocket, WebSocketServer } from 'ws';

import type { Gateway, Stop } from '../../src/lib/ports';
import type { GatewayAddress } from '../../src/lib/settings';
import { LOOPBACK_NAMES } from '../addresses';
import { type LauncherMessage, type PageMessage, pageMessageSchema } from '../linkMessages';
import type { Simulator, Status } from '../simulator/simulator';

const MAX_MESSAGE_BYTES = 4096;
const CLOSE_INVALID_DATA = 1007;
/** A longer backlog of simulated seconds would freeze a slow page. */
const MOST_UNSHOWN = 8;

type Parts = { gateway: Gateway; simulator: Simulator };

/** Opens sockets for the page, which cannot, and links it to the simulator. */
export function attachRelay(server: Server, appPort: number, parts: Parts): void {
  // Any website may open a WebSocket to this machine, so only the app's own pages are let in.
  const origins = LOOPBACK_NAMES.map((host) => `http://${host}:${appPort}`);
  new WebSocketServer({
    server,
    maxPayload: MAX_MESSAGE_BYTES,
    verifyClient: ({ origin }: { origin: string }) => origins.includes(origin),
  }).on('connection', (page) => servePage(page, parts));
}

function servePage(page: WebSocket, { gateway, simulator }: Parts): void {
  const sockets = new Map<number, Stop>();
  const send = (message: LauncherMessage): void => page.send(JSON.stringify(message));
  let unshown = 0;

  function countUnshown(change: number): void {
    unshown += change;
    if (unshown >= MOST_UNSHOWN) simulator.laggards.add(page);
    else simulator.laggards.delete(page);
  }

  function sendStatus(status: Status, skippedMs: number): void {
    send({ type: 'status', status, skippedMs });
    countUnshown(1);
  }

  function close(id: number): void {
    sockets.get(id)?.();
    sockets.delete(id);
  }

  function open(id: number, address: GatewayAddress): void {
    const onClose = (): void => {
      close(id);
      send({ type: 'closed', id });
    };
    if (address.protocol === 'tcp' && !LOOPBACK_NAMES.includes(address.host)) return onClose();
    sockets.set(
      id,
      gateway.open(address, { onData: (chunk) => send({ type: 'data', id, chunk }), onClose }),
    );
  }

  page.on('message', (data) => {
    let message: PageMessage;
    try {
      message = pageMessageSchema.parse(JSON.parse(String(data)));
    } catch {
      return page.close(CLOSE_INVALID_DATA);
    }
    if (message.type === 'open') open(message.id, message.address);
    else if (message.type === 'close') close(message.id);
    else if (message.type === 'shown') countUnshown(-1);
    else simulator.obey(message.command);
  });
  page.on('error', () => page.terminate());
  page.on('close', () => {
    simulator.events.off('status', sendStatus);
    simulator.laggards.delete(page);
    sockets.forEach((stop) => stop());
  });

  simulator.events.on('status', sendStatus);
  sendStatus(simulator.status(), 0);
}
