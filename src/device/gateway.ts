import { Platform } from 'react-native';
import TcpSockets from 'react-native-tcp-socket';
import UdpSockets from 'react-native-udp';

import { SECOND_MS } from '../lib/measures';
import type { Gateway } from '../lib/ports';
import { createSocketGateway } from './socketGateway';

/** Without it, a host that does not answer holds one of the library's two threads for minutes. */
const CONNECT_TIMEOUT_MS = 4 * SECOND_MS;
/** Every host is in this group already, so joining it brings no extra traffic. */
const ALL_HOSTS_GROUP = '224.0.0.1';

export const gateway: Gateway | null = createSocketGateway({
  tcp: {
    // Android sends everything over mobile data while the WiFi has no internet, as a boat's has not.
    // The patch in patches/ makes `interface` bind this socket alone, not the whole app.
    createConnection: (address) =>
      new TcpSockets.Socket().connect({
        ...address,
        interface: 'wifi',
        connectTimeout: CONNECT_TIMEOUT_MS,
      }),
  },
  udp: {
    createSocket({ type, reuseAddr }) {
      const socket = UdpSockets.createSocket({ type, reusePort: reuseAddr });
      // Android drops broadcasts unless the multicast lock is held, which only joining a group takes.
      if (Platform.OS === 'android') {
        socket.once('listening', () => socket.addMembership(ALL_HOSTS_GROUP));
      }
      return socket;
    },
  },
});
