import { createStore } from 'zustand/vanilla';

import type { Answer, Backend } from '../lib/backend';
import type { Device } from '../lib/ports';
import type { PlainHttp } from '../lib/serverAddress';
import type { Stores } from '../store/openStores';
import type { Readable } from '../store/readable';

/** The server in use: the one entered in Settings, or else the build's. */
export type Server = {
  /** Changes only when the address does. */
  state: Readable<{ backend: Backend }>;
  current(): Backend;
  at(address: string): Backend;
  /** Empty in a build that has none. */
  defaultAddress: string;
  plainHttp: PlainHttp;
  /** Gives the address under which Alidade's server answers. It sends no key. */
  find(address: string): Promise<Answer<string>>;
  choose(address: string): void;
};

export function createServer(device: Device, { settings }: Stores): Server {
  const defaultAddress = device.backend.address;
  const at = (address: string): Backend =>
    address === defaultAddress ? device.backend : device.servers.at(address);
  const chosen = (): string => settings.state.getState().serverAddress ?? defaultAddress;
  const state = createStore(() => ({ backend: at(chosen()) }));
  const current = (): Backend => state.getState().backend;

  settings.state.subscribe(() => {
    if (chosen() !== current().address) state.setState({ backend: at(chosen()) });
  });

  return {
    state,
    current,
    at,
    defaultAddress,
    plainHttp: device.servers.plainHttp,
    async find(address) {
      // A path is either the server's place behind a proxy, or a page of its web app.
      const tried = [...new Set([address, new URL(address).origin])];
      const problems = await Promise.all(tried.map((each) => at(each).check()));
      const problem = problems.every(Boolean) && problems[0];
      return problem ? { ok: false, problem } : { ok: true, value: tried[problems.indexOf(null)] };
    },
    choose: (address) =>
      settings.update({ serverAddress: address === defaultAddress ? null : address }),
  };
}
