import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../hooks/useWording';
import { reliableCourseDeg } from '../../../lib/fix';
import { Figure } from '../../../ui';
import { Instrument } from './Instrument';
import { Legend } from './Legend';
import type { InstrumentProps } from './props';

export function Speed({ large, onPress }: InstrumentProps): ReactNode {
  const { t, format } = useWording();
  const fix = useStore(useServices().position.state, (state) => (state.live ? state.fix : null));
  const speed = format.speed(fix && fix.sogKn);
  const courseDeg = fix && reliableCourseDeg(fix);
  const course = format.bearing(courseDeg);
  return (
    <Instrument
      label="SOG"
      term={t('settings.help.terms.sog.name')}
      reading={{
        ...speed,
        spoken: `${speed.spoken}. ${t('settings.help.terms.cog.name')}, ${course.spoken}`,
      }}
      size={large ? 'giant' : 'xxl'}
      raised
      width="42%"
      onPress={onPress}
      testID="helm-sog"
    >
      <Legend text="COG ">
        <Figure
          value={course.value}
          unit={course.unit}
          size={large ? 'lg' : 'md'}
          color={courseDeg === null ? 'muted' : undefined}
          testID="helm-cog"
        />
      </Legend>
    </Instrument>
  );
}
