import type { ReactNode } from 'react';

import { useWording } from '../../../hooks/useWording';
import type { PackRoute } from '../../../lib/charts/pack';
import { Note } from '../../../ui';
import { usePack } from './usePack';

const TONES = { downloading: 'info', done: 'success', failed: 'warning' } as const;

type Props = { route: PackRoute };

export function PackNote({ route }: Props): ReactNode {
  const { t } = useWording();
  const { pack, outgrown, standing } = usePack(route);
  if (outgrown) return <Note tone="warning" text={t('packs.outgrown')} />;
  return pack && <Note tone={TONES[pack.status]} text={standing} />;
}
