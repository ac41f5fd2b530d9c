import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWording } from '../../../hooks/useWording';
import { space } from '../../../theme';
import { Dot, Screen } from '../../../ui';

export type StepProps = {
  /** `step` counts from 1. */
  place: { step: number; steps: number };
  onBack?: () => void;
  onNext: () => void;
};

type Props = ComponentProps<typeof Screen> & Pick<StepProps, 'place'>;

/** A screen of the first run, which shows above its buttons how far along it is. */
export function Step({ place, footer, ...screen }: Props): ReactNode {
  const { t } = useWording();
  return (
    <Screen
      {...screen}
      footer={
        <>
          <View
            accessible
            role="img"
            aria-label={t('firstRun.progress', place)}
            style={styles.dots}
          >
            {Array.from({ length: place.steps }, (_, index) => (
              <Dot key={index} color={index < place.step ? 'accent' : 'line'} />
            ))}
          </View>
          {footer}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', justifyContent: 'center', gap: space.sm, paddingBottom: space.xs },
});
