import type { ReactNode } from 'react';

import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { useWording } from '../../../hooks/useWording';
import { Pill } from '../../../ui';
import { useSwing } from './useSwing';

export function AnchorPill(): ReactNode {
  const { t, format } = useWording();
  const { openAnchor } = useOpenScreen();
  const { standing, distanceM, light } = useSwing();
  if (standing === 'off') return null;
  const { text, spoken } = format.length(distanceM);
  return (
    <Pill
      label={text}
      spokenLabel={[t('anchor.title'), t(`anchor.standing.${standing}`), spoken].join(', ')}
      icon="anchor"
      color={light}
      onPress={openAnchor}
      testID="pill-anchor"
    />
  );
}
