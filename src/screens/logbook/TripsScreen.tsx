import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { TripRow } from '../../features/logbook/trips/TripRow';
import { useTripLinks } from '../../features/logbook/trips/useTripLinks';
import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import { Card, Divider, EmptyState, Screen } from '../../ui';

export function TripsScreen(): ReactNode {
  const { t } = useWording();
  const { toLogbook } = useTripLinks();
  const { saved } = useStore(useServices().trips.state);
  return (
    <Screen title={t('trips.title')} onBack={toLogbook} scroll={saved.length === 0}>
      {saved.length === 0 ? (
        <EmptyState
          icon="sail-boat"
          title={t('trips.empty.title')}
          text={t('trips.empty.text')}
          action={{ label: t('trips.empty.action'), onPress: toLogbook }}
        />
      ) : (
        <Card list style={styles.card}>
          <FlatList
            data={saved}
            ItemSeparatorComponent={Divider}
            renderItem={({ item }) => <TripRow trip={item} />}
          />
        </Card>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { flexShrink: 1 } });
