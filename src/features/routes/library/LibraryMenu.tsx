import { useState, type ReactNode } from 'react';

import { useCommand } from '../../../hooks/useCommand';
import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../hooks/useWording';
import { IconButton, MenuButton, RenameSheet } from '../../../ui';
import { useFullExport } from '../../files/gpx/useGpxExports';
import { useGpxImport } from '../../files/gpx/useGpxImport';
import { JoinSheet } from './JoinSheet';

/** The title bar's menu, with the actions on the whole library. */
export function LibraryMenu(): ReactNode {
  const { folders } = useServices();
  const { t } = useWording();
  const importGpx = useGpxImport().item;
  const exportAll = useFullExport();
  const [sheet, setSheet] = useState<'folder' | 'join' | null>(null);
  const close = (): void => setSheet(null);
  useCommand('joinRoutes', () => setSheet('join'));
  return (
    <>
      <IconButton
        icon="folder-plus-outline"
        label={t('library.folder.new')}
        onPress={() => setSheet('folder')}
      />
      <MenuButton
        title={t('routes.title')}
        items={[
          importGpx,
          exportAll,
          { label: t('library.join.title'), icon: 'call-merge', onPress: () => setSheet('join') },
        ]}
      />
      {sheet === 'folder' && (
        <RenameSheet
          title={t('library.folder.new')}
          name=""
          onSave={(name) => folders.save({ name })}
          onClose={close}
        />
      )}
      {sheet === 'join' && <JoinSheet onClose={close} />}
    </>
  );
}
