import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../hooks/useWording';
import { reliableCourseDeg } from '../../../lib/fix';
import { Instrument } from './Instrument';
import { Legend } from './Legend';
import type { InstrumentProps } from './props';

export function Speed({ large, onPress }: InstrumentProps): ReactNode {
  const { t, format } = useWording();
  const fix = useStore(useServices().position.state, (state) => (state.live ? state.fix : null));
  const speed = format.speed(fix && fix.sogKn);
  const course = format.bearing(fix && reliableCourseDeg(fix));
  return (
    <Instrument
      label="SOG"
      term={t('settings.help.terms.sog.name')}
      reading={{
        ...speed,
        spoken: `${speed.spoken}. ${t('settings.help.terms.cog.name')}, ${course.spoken}`,
      }}
      size={large ? 'giant' : 'xxl'}
      width="42%"
      onPress={onPress}
      testID="helm-sog"
    >
      <Legend text={`COG ${course.text}`} variant="captionStrong" />
    </Instrument>
  );
}
