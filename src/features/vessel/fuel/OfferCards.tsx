import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../hooks/useWording';
import { unpacked } from '../../../lib/fuel/runs';
import { space } from '../../../theme';
import { Button, Card, Text } from '../../../ui';

type Props = { factor: number };

/** Asks of each journey that the app did not see whether the boat made it. */
export function OfferCards({ factor }: Props): ReactNode {
  const { t, format } = useWording();
  const { fuel } = useServices();
  return useStore(fuel.state, ({ offers }) => offers).map((offer) => {
    const { to, runNm, calculatedL } = unpacked(offer);
    return (
      <Card key={to} title={t('vessel.offer.title')}>
        <Text>
          {t('vessel.offer.text', {
            distance: format.distance(runNm, 1).text,
            date: format.date(to),
            volume: format.volume(calculatedL * factor).text,
          })}
        </Text>
        <View style={styles.answers}>
          <Button
            label={t('vessel.offer.accept')}
            variant="secondary"
            style={styles.answer}
            onPress={() => fuel.answer(offer, true)}
          />
          <Button
            label={t('vessel.offer.decline')}
            variant="secondary"
            style={styles.answer}
            onPress={() => fuel.answer(offer, false)}
          />
        </View>
      </Card>
    );
  });
}

const styles = StyleSheet.create({
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  answer: { flexGrow: 1 },
});
