import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import type { Mark } from '../../../contract/records';
import { DistressCard } from '../../features/safety/distress/DistressCard';
import { HeardSheet } from '../../features/safety/distress/HeardSheet';
import { useDistressMarks } from '../../hooks/useDistressMarks';
import type { OriginParams } from '../../hooks/useOpenScreen';
import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import { Button, EmptyState, Note, Screen } from '../../ui';

type Props = StaticScreenProps<OriginParams | undefined>;

export function DistressScreen(_: Props): ReactNode {
  const { t } = useWording();
  const { goBack } = useNavigation();
  const marks = useDistressMarks();
  const { event } = useStore(useServices().mob.state);
  const [typing, setTyping] = useState<{ mark?: Mark } | null>(null);
  const empty = marks.length === 0;
  const add = (
    <Button
      icon="plus"
      variant={empty ? 'primary' : 'secondary'}
      label={t('distress.add')}
      onPress={() => setTyping({})}
      testID="distress-add"
    />
  );

  return (
    <Screen title={t('distress.title')} onBack={goBack} footer={add}>
      {empty && (
        <EmptyState
          icon="map-marker-alert-outline"
          title={t('distress.empty.title')}
          text={t('distress.empty.text')}
        />
      )}
      {!empty && event && <Note tone="warning" text={t('distress.mobFirst')} />}
      {marks.map((mark) => (
        <DistressCard key={mark.id} mark={mark} onCorrect={() => setTyping({ mark })} />
      ))}
      {typing && <HeardSheet mark={typing.mark} onClose={() => setTyping(null)} />}
    </Screen>
  );
}
