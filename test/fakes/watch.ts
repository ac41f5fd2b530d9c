import { aivdm } from '../../dev/simulator/sentences';
import { launch } from './app';

/** A mile of latitude, or of longitude on the equator. */
export const MILE = 1 / 60.04;

/** The app with its gateway switched on. `hear` sends an AIS message as real sentences. */
export async function launchWithGateway(device) {
  const app = await launch(device);
  app.settings.update({
    gatewayOn: true,
    gateway: { protocol: 'tcp', host: '127.0.0.1', port: 10110 },
  });
  return withGateway(app);
}

export function withGateway(app) {
  return {
    ...app,
    send: (sentences) => app.device.gateway.send(sentences),
    hear: (message) => app.device.gateway.send(aivdm({ type: 1, ...message })),
    targets: () => app.lookout.state.getState().targets,
    raisedOf: (kind) => app.raised.filter((cause) => cause.kind === kind),
  };
}
