import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../hooks/useServices';
import { KeysSheet } from './KeysSheet';
import { useCommand } from './useCommand';
import { useCommandKeys } from './useCommandKeys';
import { usePlaceCommands } from './usePlaceCommands';

/** The commands that apply on every screen, the keys of all commands, and the file drop. */
export function WindowCommands(): ReactNode {
  const { settings } = useServices();
  const night = useStore(settings.state, (state) => state.night);
  const [listingKeys, setListingKeys] = useState(false);

  useCommandKeys();
  usePlaceCommands();
  useCommand('night', () => settings.update({ night: !night }), night);
  useCommand('keys', () => setListingKeys(true));

  return <>{listingKeys && <KeysSheet onClose={() => setListingKeys(false)} />}</>;
}
