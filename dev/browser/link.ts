import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Gateway, GatewayListener } from '../../src/lib/ports';
import type { LauncherMessage, PageMessage } from '../linkMessages';
import type { Command } from '../simulator/feed';
import type { Status } from '../simulator/simulator';

const RECONNECT_MS = 2000;

export type Link = {
  /** Real sockets, opened by the launcher. */
  gateway: Gateway;
  /** Set anew for each simulated second, and after each command. */
  simulator: StoreApi<{ status: Status; skippedMs: number }>;
  command(command: Command): void;
};

/** Resolves once the launcher has answered, and outlives its restarts. */
export function connectToLauncher(url: string): Promise<Link> {
  const listeners = new Map<number, GatewayListener>();
  let socket: WebSocket;
  let lastId = 0;

  function send(message: PageMessage): void {
    if (socket.readyState === WebSocket.OPEN) socket.send(JSON.stringify(message));
  }

  function confirmWhenDrawn(): void {
    const confirm = (): void => send({ type: 'shown' });
    if (document.hidden) confirm();
    else requestAnimationFrame(confirm);
  }

  function reportClosed(id: number): void {
    const listener = listeners.get(id);
    listeners.delete(id);
    listener?.onClose();
  }

  const gateway: Gateway = {
    open(address, listener) {
      const id = ++lastId;
      listeners.set(id, listener);
      send({ type: 'open', id, address });
      return () => {
        listeners.delete(id);
        send({ type: 'close', id });
      };
    },
  };

  return new Promise((resolve) => {
    let simulator: Link['simulator'] | undefined;

    function receive(message: LauncherMessage): void {
      if (message.type === 'status') confirmWhenDrawn();
      if (message.type === 'data') listeners.get(message.id)?.onData(message.chunk);
      else if (message.type === 'closed') reportClosed(message.id);
      else if (simulator) simulator.setState(message);
      else {
        simulator = createStore(() => ({ status: message.status, skippedMs: 0 }));
        resolve({ gateway, simulator, command: (command) => send({ type: 'command', command }) });
      }
    }

    function connect(): void {
      socket = new WebSocket(url);
      socket.onmessage = ({ data }) => receive(JSON.parse(data));
      socket.onclose = () => {
        [...listeners.keys()].forEach(reportClosed);
        setTimeout(connect, RECONNECT_MS);
      };
    }
    connect();
  });
}
