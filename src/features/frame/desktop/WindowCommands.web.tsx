import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { ownUndo, useCommand } from '../../../hooks/useCommand';
import { useServices } from '../../../hooks/useServices';
import { useToastUndo } from '../../../ui';
import { useFullExport } from '../../files/gpx/useGpxExports';
import { useGpxImport } from '../../files/gpx/useGpxImport';
import { FileDrop } from './FileDrop';
import { KeysSheet } from './KeysSheet';
import { useCommandKeys } from './useCommandKeys';
import { usePlaceCommands } from './usePlaceCommands';

/** Apart from the others, since every saved change renders it. */
function ExportAllCommand(): ReactNode {
  const { disabled, onPress } = useFullExport();
  useCommand('exportAll', !disabled && onPress);
  return null;
}

/** The commands that apply on every screen, the keys of all commands, and the file drop. */
export function WindowCommands(): ReactNode {
  const { settings } = useServices();
  const night = useStore(settings.state, (state) => state.night);
  const toastUndo = useToastUndo();
  const screenUndoes = useStore(ownUndo);
  const [listingKeys, setListingKeys] = useState(false);

  useCommandKeys();
  usePlaceCommands();
  useCommand('importGpx', useGpxImport().pick);
  useCommand('undo', !screenUndoes && toastUndo);
  useCommand('night', () => settings.update({ night: !night }), night);
  useCommand('keys', () => setListingKeys(true));

  return (
    <>
      <ExportAllCommand />
      <FileDrop />
      {listingKeys && <KeysSheet onClose={() => setListingKeys(false)} />}
    </>
  );
}
