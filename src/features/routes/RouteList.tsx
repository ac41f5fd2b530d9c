import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import { Card, Divider, EmptyState } from '../../ui';
import { RouteRow } from './RouteRow';
import { useActiveRouteId } from './useActiveRouteId';

/** The active route first, then the newest. */
export function RouteList(): ReactNode {
  const { t } = useWording();
  const { items } = useStore(useServices().routes.state);
  const activeId = useActiveRouteId();

  if (items.length === 0) {
    return (
      <EmptyState
        icon="map-marker-path"
        title={t('routes.empty.title')}
        text={t('routes.empty.text')}
      />
    );
  }

  const ordered = [
    ...items.filter(({ id }) => id === activeId),
    ...items.filter(({ id }) => id !== activeId).reverse(),
  ];
  return (
    <Card list style={styles.card}>
      <FlatList
        data={ordered}
        ItemSeparatorComponent={Divider}
        renderItem={({ item }) => <RouteRow route={item} active={item.id === activeId} />}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexShrink: 1 } });
