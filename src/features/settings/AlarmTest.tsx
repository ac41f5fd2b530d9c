import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import type { Tone } from '../../lib/ports';
import { Card, Icon, Note, Row, type IconName } from '../../ui';

/** The tones that the app sounds, most urgent first. */
const TONES = [
  { tone: 'distress', icon: 'lifebuoy' },
  { tone: 'collision', icon: 'ferry' },
  { tone: 'anchor', icon: 'anchor' },
  { tone: 'warning', icon: 'alert-outline' },
  { tone: 'waypoint', icon: 'map-marker-check-outline' },
] satisfies { tone: Tone; icon: IconName }[];

export function AlarmTest(): ReactNode {
  const { t } = useWording();
  const { alarms } = useServices();
  return (
    <>
      <Note text={t('settings.alarms.hint')} />
      {Platform.OS === 'android' && <Note text={t('settings.alarms.androidVolume')} />}
      <Card list>
        {TONES.map(({ tone, icon }) => (
          <Row
            key={tone}
            icon={icon}
            title={t(`settings.alarms.tones.${tone}.name`)}
            subtitle={t(`settings.alarms.tones.${tone}.meaning`)}
            trailing={<Icon name="play-circle" size="lg" color="accent" />}
            onPress={() => alarms.test(tone)}
          />
        ))}
      </Card>
    </>
  );
}
