import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../hooks/useWording';
import { depthReadout } from '../../../presenters/readouts';
import { Card, Figure } from '../../../ui';

export function DepthCard(): ReactNode {
  const wording = useWording();
  const { depth } = useStore(useServices().sounder.state);
  if (!depth) return null;
  const { value, unit } = depthReadout(depth, wording);
  return (
    <Card>
      <Figure
        label={wording.t('settings.help.terms.depth.name')}
        value={value}
        unit={unit}
        size="lg"
        testID="anchor-depth"
      />
    </Card>
  );
}
