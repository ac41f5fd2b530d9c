import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../hooks/useServices';
import { useWording } from '../hooks/useWording';
import { FullMessage } from '../ui/FullMessage';

type Props = { children: ReactNode };

/** Years of records are read behind the running cockpit. Until then, lists would seem empty. */
export function WhenLoaded({ children }: Props): ReactNode {
  const { t } = useWording();
  const { loading } = useStore(useServices().reading);
  if (!loading) return children;
  return (
    <FullMessage
      icon="book-clock-outline"
      title={t('shell.loading.title')}
      text={t('shell.loading.text')}
    />
  );
}
