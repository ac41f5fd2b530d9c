export const LOOPBACK = '127.0.0.1';
export const LOOPBACK_NAMES = [LOOPBACK, 'localhost'];

export type Ports = {
  app: number;
  standIns: number;
  gatewayTcp: number;
  gatewayUdp: number;
  server: number;
};

/** All follow from the app's port, so the page can work them out from its own address. */
export function portsFrom(app: number): Ports {
  return { app, standIns: app + 1, gatewayTcp: app + 2, gatewayUdp: app + 3, server: app + 4 };
}
