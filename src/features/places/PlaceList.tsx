import { useState, type ReactNode } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import type { LatLon } from '../../../contract/records';
import { useWording } from '../../hooks/useWording';
import type { Harbour } from '../../lib/harbour';
import { OWN_KINDS, type OwnMark } from '../../lib/marks';
import { space, useTheme } from '../../theme';
import { Card, cardSlices, EmptyState, Note, SearchField, Text, type MenuItem } from '../../ui';
import { HarboursFailure } from './HarboursFailure';
import { HarbourRow, MarkRow, PositionRow } from './PlaceRow';
import { useFoundPlaces } from './useFoundPlaces';

const MAX_HARBOURS = 30;

type Props = {
  selectedId: string | null;
  menuFor: (mark: OwnMark) => MenuItem[];
  onMark: (mark: OwnMark) => void;
  onHarbour: (harbour: Harbour) => void;
  onPosition: (position: LatLon) => void;
};

/** Marks, harbour entries and the harbour database, under one search field. */
export function PlaceList({
  selectedId,
  menuFor,
  onMark,
  onHarbour,
  onPosition,
}: Props): ReactNode {
  const { t } = useWording();
  const { colors } = useTheme();
  const [query, setQuery] = useState('');
  const { marks, harbours, position, complete, notFound } = useFoundPlaces(query, MAX_HARBOURS);
  const ground = { backgroundColor: colors.surface, borderColor: colors.line };
  const sections = [
    ...OWN_KINDS.map((key) => ({
      key,
      title: t(`marks.${key}.title`),
      data: marks.filter(({ kind }) => kind === key),
    })),
    { key: 'harbours', title: t('marks.harbours.title'), data: harbours },
  ].filter(({ data }) => data.length > 0);

  function lead(): ReactNode {
    if (position) {
      return (
        <Card list>
          <PositionRow position={position} onPress={() => onPosition(position)} />
        </Card>
      );
    }
    if (query.trim() !== '') return complete && sections.length === 0 && <Note text={notFound} />;
    const text = t('marks.empty.text');
    if (sections.length > 0) return marks.length === 0 && <Note text={text} />;
    return (
      <EmptyState icon="map-marker-multiple-outline" title={t('marks.empty.title')} text={text} />
    );
  }

  return (
    <>
      <SearchField
        label={t('marks.search')}
        placeholder={t('marks.searchFor')}
        onChangeText={setQuery}
      />
      <HarboursFailure />
      <SectionList<OwnMark | Harbour, { title: string }>
        sections={sections}
        style={styles.list}
        keyboardShouldPersistTaps="handled"
        stickySectionHeadersEnabled={false}
        ListHeaderComponent={<>{lead()}</>}
        renderSectionHeader={({ section }) => (
          <Text role="heading" aria-level={2} variant="label" color="muted" style={styles.heading}>
            {section.title}
          </Text>
        )}
        renderItem={({ item, index, section }) => (
          <View
            style={[
              cardSlices.each,
              styles.row,
              ground,
              index === 0 && cardSlices.first,
              index === section.data.length - 1 && [cardSlices.last, styles.last],
            ]}
          >
            {'kind' in item ? (
              <MarkRow
                mark={item}
                selected={item.id === selectedId}
                menu={menuFor(item)}
                onPress={() => onMark(item)}
              />
            ) : (
              <HarbourRow harbour={item} onPress={() => onHarbour(item)} />
            )}
          </View>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: { marginBottom: -space.lg },
  heading: { paddingVertical: space.sm, paddingHorizontal: space.xs },
  row: { overflow: 'hidden' },
  last: { marginBottom: space.sm },
});
