import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useDistressMarks } from '../../hooks/useDistressMarks';
import { useLayout } from '../../hooks/useLayout';
import { useWording } from '../../hooks/useWording';
import { distressName } from '../../presenters/placeNames';
import { space } from '../../theme';
import { Card, Note, Row, SearchField, Sheet } from '../../ui';
import { harbourChoice, positionChoice, type Choice } from './choice';
import { CoordinatesSheet } from './CoordinatesSheet';
import { HarboursFailure } from './HarboursFailure';
import { DistressRow, HarbourRow, MarkRow, PositionRow } from './PlaceRow';
import { useFoundPlaces } from './useFoundPlaces';

/** Rows of each sort, before and during a search. */
const MAX_NEAREST = 5;
const MAX_FOUND = 20;
/** The sheet keeps this share of the window while results come and go, so its field stays put. */
const STEADY_SHARE = 0.75;

type Props = {
  title: string;
  /** A choice without a place asks for a point on the caller's chart: see `useAim`. */
  onChoose: (choice: Choice) => void;
  /** Also called just before `onChoose`. */
  onClose: () => void;
};

/** Asks for a distress position, a mark, a harbour, typed coordinates or a point on the chart. */
export function PlaceChooser({ title, onChoose, onClose }: Props): ReactNode {
  const wording = useWording();
  const { t, matches } = wording;
  const { desktop } = useLayout();
  const { height } = useWindowDimensions();
  const [query, setQuery] = useState('');
  const [typing, setTyping] = useState(false);
  const searching = query.trim() !== '';
  const maxRows = searching ? MAX_FOUND : MAX_NEAREST;
  const { marks, harbours, position, complete, notFound } = useFoundPlaces(query, maxRows);
  const casualties = useDistressMarks().filter((mark) =>
    matches(`${distressName(mark, wording)} ${t('distress.title')} ${mark.note}`, query),
  );

  function choose(choice: Choice): void {
    onClose();
    onChoose(choice);
  }

  return (
    <>
      <Sheet title={title} onClose={onClose} testID="place-chooser">
        <SearchField
          label={t('marks.search')}
          placeholder={t('marks.searchFor')}
          // An on-screen keyboard would cover the nearest places.
          autoFocus={desktop}
          onChangeText={setQuery}
        />
        <View style={[styles.results, { minHeight: height * STEADY_SHARE }]}>
          {casualties.length > 0 && (
            <Card list title={t('distress.title')}>
              {casualties.slice(0, maxRows).map((mark) => (
                <DistressRow
                  key={mark.id}
                  mark={mark}
                  onPress={() => choose({ source: 'mark', place: mark })}
                />
              ))}
            </Card>
          )}
          {!searching && (
            <Card list>
              <Row
                icon="gesture-tap"
                title={t('marks.onChart')}
                onPress={() => choose(positionChoice(null))}
              />
              <Row
                icon="keyboard-outline"
                title={t('marks.coordinates')}
                onPress={() => setTyping(true)}
              />
            </Card>
          )}
          {position && (
            <Card list>
              <PositionRow position={position} onPress={() => choose(positionChoice(position))} />
            </Card>
          )}
          {marks.length > 0 && (
            <Card list title={t('marks.own')}>
              {marks.slice(0, maxRows).map((mark) => (
                <MarkRow
                  key={mark.id}
                  mark={mark}
                  onPress={() => choose({ source: 'mark', place: mark })}
                />
              ))}
            </Card>
          )}
          {harbours.length > 0 && (
            <Card list title={t('marks.harbours.title')}>
              {harbours.map((harbour) => (
                <HarbourRow
                  key={harbour.id}
                  harbour={harbour}
                  onPress={() => choose(harbourChoice(harbour))}
                />
              ))}
            </Card>
          )}
          <HarboursFailure />
          {searching && complete && !position && marks.length + harbours.length === 0 && (
            <Note text={notFound} />
          )}
        </View>
      </Sheet>
      {typing && (
        <CoordinatesSheet
          onEnter={(typed) => choose(positionChoice(typed))}
          onClose={() => setTyping(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ results: { gap: space.md } });
