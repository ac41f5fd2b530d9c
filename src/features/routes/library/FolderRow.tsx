import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Folder, Route } from '../../../../contract/records';
import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../hooks/useWording';
import { space } from '../../../theme';
import { Icon, RenameSheet, Row, useToast, type MenuItem } from '../../../ui';
import { useFolderExport } from '../../files/gpx/useGpxExports';
import { ActiveBadge } from '../ActiveBadge';
import { useActiveRouteId } from '../useActiveRouteId';

type Props = { folder: Folder; routes: Route[]; open: boolean; move: MenuItem };

export function FolderRow({ folder, routes, open, move }: Props): ReactNode {
  const { id, name } = folder;
  const { folders, library } = useServices();
  const { t } = useWording();
  const toast = useToast();
  const activeId = useActiveRouteId();
  const exportGpx = useFolderExport(folder);
  const [renaming, setRenaming] = useState(false);
  const count = routes.length;

  // The routes keep their `folderId`, so they are in the folder again if it is restored.
  function remove(): void {
    folders.remove(id);
    toast({ text: t('library.folder.deleted', { name }), onUndo: () => folders.restore(id) });
  }

  return (
    <>
      <Row
        testID="folder-row"
        title={name}
        subtitle={count > 0 ? t('shell.hub.routeCount', { count }) : t('library.folder.empty')}
        badge={!open && routes.some((route) => route.id === activeId) && <ActiveBadge />}
        leading={
          <View style={styles.icons}>
            <Icon name={open ? 'folder-open-outline' : 'folder-outline'} color="accent" />
            <Icon name={open ? 'chevron-down' : 'chevron-right'} color="muted" />
          </View>
        }
        aria-expanded={open}
        onPress={() => library.setOpen(id, !open)}
        menu={[
          {
            label: t('library.folder.rename'),
            icon: 'form-textbox',
            onPress: () => setRenaming(true),
          },
          move,
          exportGpx,
          {
            label: t('library.folder.delete'),
            icon: 'trash-can-outline',
            destructive: true,
            onPress: remove,
          },
        ]}
      />
      {renaming && (
        <RenameSheet
          title={t('library.folder.rename')}
          name={name}
          onSave={(typed) => folders.save({ ...folder, name: typed })}
          onClose={() => setRenaming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ icons: { flexDirection: 'row', gap: space.sm } });
