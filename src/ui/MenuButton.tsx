import { useState, type ReactNode } from 'react';

import { useWording } from '../hooks/useWording';
import { IconButton } from './IconButton';
import { MenuSheet, type MenuItem } from './sheets/MenuSheet';

type Props = {
  /** The name of what the menu acts on. */
  title: string;
  items: MenuItem[];
};

export function MenuButton({ title, items }: Props): ReactNode {
  const { t } = useWording();
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={t('common.moreFor', { name: title })}
        onPress={() => setOpen(true)}
      />
      {open && <MenuSheet title={title} items={items} onClose={() => setOpen(false)} />}
    </>
  );
}
