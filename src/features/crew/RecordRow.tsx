import { useState, type ComponentProps, type ReactNode } from 'react';

import type { Stamp } from '../../../contract/records';
import { useWording } from '../../hooks/useWording';
import type { Collection } from '../../store/collection';
import { Row, useToast } from '../../ui';

type Props = Omit<ComponentProps<typeof Row>, 'onPress' | 'menu'> & {
  id: string;
  records: Pick<Collection<Stamp>, 'remove' | 'restore'>;
  deletedText: string;
  renderEditor: (onClose: () => void) => ReactNode;
};

/** A crew member or a watch in its list: a tap edits it, and its menu can delete it. */
export function RecordRow({ id, records, deletedText, renderEditor, ...row }: Props): ReactNode {
  const { t } = useWording();
  const toast = useToast();
  const [editing, setEditing] = useState(false);
  const edit = (): void => setEditing(true);

  function remove(): void {
    records.remove(id);
    toast({ text: deletedText, onUndo: () => records.restore(id) });
  }

  return (
    <>
      <Row
        {...row}
        onPress={edit}
        menu={[
          { label: t('crew.edit'), icon: 'pencil-outline', onPress: edit },
          {
            label: t('crew.delete'),
            icon: 'trash-can-outline',
            destructive: true,
            onPress: remove,
          },
        ]}
      />
      {editing && renderEditor(() => setEditing(false))}
    </>
  );
}
