import type { Device, GatewayListener } from '../../src/lib/ports';
import { startServices, type Services } from '../../src/services/startServices';
import { createManualClock, type ManualClock } from './clock';
import { createHeadlessDevice } from './device';

type Headless = { services: Services; clock: ManualClock; send(sentences: string): void };

/** The real services with default settings, listening to a gateway that `send` speaks for. */
export async function startHeadless(
  startUtcMs: number,
  parts: Partial<Device> = {},
): Promise<Headless> {
  const clock = createManualClock(startUtcMs);
  let listener: GatewayListener | null = null;
  const services = await startServices({
    ...createHeadlessDevice(clock),
    ...parts,
    gateway: {
      open(_, opened) {
        listener = opened;
        return () => (listener = null);
      },
    },
  });
  services.settings.update({
    gatewayOn: true,
    gateway: { protocol: 'udp', host: '', port: 10110 },
  });
  return { services, clock, send: (sentences) => listener?.onData(sentences) };
}
