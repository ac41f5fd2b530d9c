import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import {
  afterData,
  alarmingSilenceMs,
  GATEWAY_LOST_MS,
  type Delivery,
} from '../../lib/alarms/gatewaySilence';
import { SECOND_MS } from '../../lib/measures';
import { isUsableAddress } from '../../lib/nmea/address';
import type { Message } from '../../lib/nmea/messages';
import { createReader } from '../../lib/nmea/reader';
import type { Stop } from '../../lib/ports';
import type { GatewayAddress, Settings } from '../../lib/settings';
import type { Readable } from '../../store/readable';
import type { Lookout } from '../ais/lookout';
import type { Base } from '../base';
import type { Position } from './position';
import type { Sounder } from './sounder';

const RETRY_MS = 5 * SECOND_MS;

/** `connected` means that sentences arrive, not merely that a socket is open. */
export type GatewayStatus = 'unsupported' | 'off' | 'connecting' | 'connected' | 'lost';

export type GatewayLink = { state: Readable<{ status: GatewayStatus }> };

/** Keeps one connection to the gateway in the settings, and hands on what it says. */
export function startGateway(
  { device: { clock, gateway }, stores: { settings }, pulse, alarms, announcements }: Base,
  position: Position,
  lookout: Lookout,
  sounder: Sounder,
): GatewayLink {
  const state = createStore<{ status: GatewayStatus }>(() => ({
    status: gateway ? 'off' : 'unsupported',
  }));
  if (!gateway) return { state };

  let address: GatewayAddress | null = null;
  let close: Stop = () => {};
  let open = false;
  let triedAt = 0;
  let heardAt = 0;
  let delivery: Delivery | null = null;
  let instrumentsAt = -Infinity;
  let hasSounded = false;

  function hear(): void {
    heardAt = clock.monotonic();
    const { status } = state.getState();
    const withInstruments = heardAt - instrumentsAt < GATEWAY_LOST_MS;
    // A receiver that is only quiet between ships is not announced as back.
    const isBack = status === 'lost' && (hasSounded || withInstruments || !delivery);
    delivery = afterData(delivery, heardAt, status === 'lost', withInstruments);
    if (status === 'connected') return;
    hasSounded = false;
    alarms.clear({ kind: 'gatewayLost' });
    state.setState({ status: 'connected' });
    if (isBack) announcements.emit({ kind: 'gatewayBack' });
  }

  function lose(silenceMs: number): void {
    const wasLost = state.getState().status === 'lost';
    // One that never answered gets the banner but no sound: the skipper may be at home.
    if (delivery && !hasSounded && silenceMs >= alarmingSilenceMs(delivery)) {
      hasSounded = true;
      alarms.raise({ kind: 'gatewayLost' });
    } else if (!wasLost) {
      alarms.show([{ kind: 'gatewayLost' }]);
    }
    if (!wasLost) state.setState({ status: 'lost' });
  }

  function onMessage(message: Message): void {
    if (message.kind === 'ais') return lookout.receive(message);
    instrumentsAt = clock.monotonic();
    if (message.kind === 'depth') sounder.receive(message);
    else position.fromGateway(message);
  }

  const connect = (to: GatewayAddress): void => {
    close();
    triedAt = clock.monotonic();
    open = true;
    // A new reader, so that half a sentence is never finished by another connection.
    const read = createReader({ monotonic: () => clock.monotonic(), onMessage });
    close = gateway.open(to, {
      onData(chunk) {
        if (read(chunk)) hear();
        pulse.beat();
      },
      onClose: () => (open = false),
    });
  };

  function follow({ gatewayOn, gateway: chosen }: Settings): void {
    const wanted = gatewayOn && isUsableAddress(chosen) ? chosen : null;
    if (shallow(wanted, address)) return;
    address = wanted;
    heardAt = clock.monotonic();
    delivery = null;
    hasSounded = false;
    alarms.dismiss({ kind: 'gatewayLost' });
    state.setState({ status: address ? 'connecting' : 'off' });
    if (address) return connect(address);
    close();
    lookout.dropTargets();
  }

  pulse.onBeat(() => {
    if (!address) return;
    const at = clock.monotonic();
    const silent = at - heardAt >= GATEWAY_LOST_MS;
    if (silent) lose(at - heardAt);
    // A silent socket is replaced too: when WiFi drops, TCP can look open for many minutes.
    if ((silent || !open) && at - triedAt >= RETRY_MS) connect(address);
  });

  settings.state.subscribe(follow);
  follow(settings.state.getState());
  return { state };
}
