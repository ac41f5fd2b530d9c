import express from 'express';
import dgram from 'node:dgram';
import { once } from 'node:events';
import net from 'node:net';

import { createSocketGateway } from '../../src/device/socketGateway';
import { LOOPBACK, type Ports } from '../addresses';
import { chartTiles } from '../charts/router';
import type { Simulator } from '../simulator/simulator';
import { startGatewayServer } from './gatewayServer';
import { attachRelay } from './relay';

/** A phone listens on every interface. Here every address resolves to loopback. */
const loopbackUdp = {
  createSocket: (options: dgram.SocketOptions) =>
    dgram.createSocket({
      ...options,
      lookup: (_host, _options, found) => found(null, LOOPBACK, 4),
    }),
};

/** Serves the simulated gateway, the chart tiles and the page's relay until the process ends. */
export async function serveStandIns(ports: Ports, simulator: Simulator): Promise<void> {
  const tcp = await startGatewayServer(ports.gatewayTcp);
  const udp = loopbackUdp.createSocket({ type: 'udp4' });
  simulator.events.on('sentences', (text) => {
    tcp.send(text);
    for (const line of text.split(/(?<=\n)/)) udp.send(line, ports.gatewayUdp, LOOPBACK);
  });

  const server = express().use('/tiles', chartTiles()).listen(ports.standIns, LOOPBACK);
  await once(server, 'listening');
  attachRelay(server, ports.app, {
    gateway: createSocketGateway({ tcp: net, udp: loopbackUdp }),
    simulator,
  });
}
