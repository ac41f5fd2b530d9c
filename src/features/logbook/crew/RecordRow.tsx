import type { ComponentProps, ReactNode } from 'react';

import type { Stamp } from '../../../../contract/records';
import { useWording } from '../../../hooks/useWording';
import type { Collection } from '../../../store/collection';
import { Row, useToast } from '../../../ui';

type Props = Omit<ComponentProps<typeof Row>, 'onPress' | 'menu'> & {
  id: string;
  records: Pick<Collection<Stamp>, 'remove' | 'restore'>;
  deletedText: string;
  onEdit: () => void;
};

/** A crew member or a watch in its list: a tap edits it, and its menu can delete it. */
export function RecordRow({ id, records, deletedText, onEdit, ...row }: Props): ReactNode {
  const { t } = useWording();
  const toast = useToast();

  function remove(): void {
    records.remove(id);
    toast({ text: deletedText, onUndo: () => records.restore(id) });
  }

  return (
    <Row
      {...row}
      onPress={onEdit}
      menu={[
        { label: t('common.edit'), icon: 'pencil-outline', onPress: onEdit },
        {
          label: t('common.delete'),
          icon: 'trash-can-outline',
          destructive: true,
          onPress: remove,
        },
      ]}
    />
  );
}
