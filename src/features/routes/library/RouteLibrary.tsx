import { useDeferredValue, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useLayout } from '../../../hooks/useLayout';
import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../hooks/useWording';
import { entriesOf, shownShelves } from '../../../lib/library/entries';
import { space } from '../../../theme';
import {
  Button,
  EmptyState,
  IconButton,
  InsetsTaken,
  Note,
  Screen,
  SearchField,
  Split,
} from '../../../ui';
import { useRouteLinks } from '../useRouteLinks';
import { LibraryChart } from './LibraryChart';
import { LibraryList } from './LibraryList';
import { LibraryMenu } from './LibraryMenu';
import { useLibrarySearch } from './useLibrarySearch';
import { useShelves } from './useShelves';

type Props = { onBack: () => void };

export function RouteLibrary({ onBack }: Props): ReactNode {
  const { library } = useServices();
  const wording = useWording();
  const { t } = wording;
  const { split, navigation } = useLayout();
  const { toNewRoute } = useRouteLinks();
  const view = useStore(library.view);
  const shelves = useShelves();
  const { query, fieldKey, onType } = useLibrarySearch(shelves);
  const shown = useMemo(
    () => shownShelves(shelves, view, query, wording),
    [shelves, view, query, wording],
  );
  const entries = useMemo(() => entriesOf(shown), [shown]);
  const charted = useDeferredValue(shown);
  const empty = entries.length === 0 && query === '';
  // A phone on its side has no height to spare for a footer.
  const low = navigation === 'narrowRail';
  const create = { icon: 'plus', label: t('routes.new'), onPress: toNewRoute } as const;

  const list = (
    <Screen
      title={t('routes.title')}
      onBack={onBack}
      scroll={empty}
      actions={
        <>
          {low && <IconButton {...create} />}
          <LibraryMenu />
        </>
      }
      footer={!low && <Button {...create} />}
    >
      {empty ? (
        <EmptyState
          icon="map-marker-path"
          title={t('routes.empty.title')}
          text={t('routes.empty.text')}
        />
      ) : (
        <>
          <View style={styles.tools}>
            <View style={styles.search}>
              <SearchField key={fieldKey} label={t('library.search')} onChangeText={onType} />
            </View>
            <IconButton
              floating
              icon="sort-alphabetical-ascending"
              label={t('library.sortByName')}
              checked={view.byName}
              onPress={() => library.setByName(!view.byName)}
            />
          </View>
          {entries.length > 0 ? (
            <LibraryList entries={entries} draggable={!view.byName && query === ''} />
          ) : (
            <Note text={t('library.noMatch')} />
          )}
        </>
      )}
    </Screen>
  );

  return (
    <Split
      list={<InsetsTaken right={split}>{list}</InsetsTaken>}
      detail={
        <InsetsTaken left>
          <LibraryChart shelves={charted} />
        </InsetsTaken>
      }
    />
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  search: { flex: 1 },
});
