import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../hooks/useWording';
import { space } from '../../../theme';
import { Button, Card, IconButton, RadioList, Sheet, Text } from '../../../ui';
import { useShelves } from './useShelves';

type StepsProps = { id: string; folderId: string | null; siblingIds: string[] };

function Steps({ id, folderId, siblingIds }: StepsProps): ReactNode {
  const { library } = useServices();
  const { t, format } = useWording();
  const index = siblingIds.indexOf(id);
  const place = t('library.move.place', {
    place: format.number(index + 1),
    places: format.number(siblingIds.length),
  });
  const moveBefore = (next: number): void =>
    library.move(id, { folderId, beforeId: siblingIds.at(next) ?? null });

  useEffect(() => AccessibilityInfo.announceForAccessibility(place), [place]);

  return (
    <Card style={styles.steps}>
      <Text role="status" variant="strong" style={styles.place}>
        {place}
      </Text>
      <IconButton
        floating
        immediate
        icon="arrow-up"
        label={t('library.move.up')}
        disabled={index === 0}
        onPress={() => moveBefore(index - 1)}
      />
      <IconButton
        floating
        immediate
        icon="arrow-down"
        label={t('library.move.down')}
        disabled={index === siblingIds.length - 1}
        onPress={() => moveBefore(index + 2)}
      />
    </Card>
  );
}

type Props = {
  /** Of a route or a folder. */
  id: string;
  onClose: () => void;
};

/** Moves a route or folder without dragging: by keyboard, screen reader or single taps. */
export function MoveSheet({ id, onClose }: Props): ReactNode {
  const { library } = useServices();
  const { t } = useWording();
  const { byName } = useStore(library.view);
  const shelves = useShelves();
  const home = shelves.find(({ routes }) => routes.some((route) => route.id === id));
  const siblings = home?.routes ?? shelves.flatMap(({ folder }) => folder ?? []);
  const moved = siblings.find((sibling) => sibling.id === id);
  const folderId = home?.folder?.id ?? null;
  if (!moved) return null;

  function moveInto(chosenId: string | null): void {
    if (chosenId === folderId) return;
    const top = shelves.find(({ folder }) => (folder?.id ?? null) === chosenId)?.routes.at(0);
    library.move(id, { folderId: chosenId, beforeId: top?.id ?? null });
  }

  return (
    <Sheet
      title={moved.name}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      {!byName && (
        <Steps id={id} folderId={folderId} siblingIds={siblings.map((sibling) => sibling.id)} />
      )}
      {home && (
        <RadioList
          label={t('library.move.into')}
          value={folderId}
          onChange={moveInto}
          options={shelves.map(({ folder }) => ({
            value: folder?.id ?? null,
            label: folder?.name ?? t('library.folder.none'),
            icon: folder ? 'folder-outline' : 'folder-off-outline',
          }))}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: space.sm },
  place: { flex: 1 },
});
