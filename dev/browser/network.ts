import { createStore } from 'zustand/vanilla';

const OFFLINE_KEY = 'alidade-dev-offline';

/** The panel's "Offline" switch. It outlasts a reload of its tab. */
export const network = createStore(() => ({
  offline: sessionStorage.getItem(OFFLINE_KEY) === 'true',
}));

/** While the switch is on, fetching from anywhere but the page's own server fails as it does at sea. */
export function obeyOfflineSwitch(): void {
  network.subscribe(({ offline }) => sessionStorage.setItem(OFFLINE_KEY, String(offline)));
  const fetchOnline = window.fetch.bind(window);
  window.fetch = (input, options) => {
    const { origin } = new URL(input instanceof Request ? input.url : input, location.href);
    return network.getState().offline && origin !== location.origin
      ? Promise.reject(new TypeError('The simulator is offline.'))
      : fetchOnline(input, options);
  };
}
