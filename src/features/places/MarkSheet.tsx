import type { ReactNode } from 'react';

import { useWording } from '../../hooks/useWording';
import { symbolOf, type OwnMark } from '../../lib/marks';
import { markName } from '../../presenters/placeNames';
import { figureStyles } from '../../theme';
import { Card, Text, type MenuItem } from '../../ui';
import { PlaceSheet } from './PlaceSheet';
import { WayFigures } from './WayFigures';

type Props = {
  mark: OwnMark;
  /** The first is the main one. */
  actions: MenuItem[];
  onClose: () => void;
};

export function MarkSheet({ mark, ...sheet }: Props): ReactNode {
  const wording = useWording();
  return (
    <PlaceSheet {...sheet} title={markName(mark, wording)} testID="mark-sheet">
      <Card title={wording.t(`marks.symbols.${symbolOf(mark)}`)}>
        <Text style={figureStyles.xs}>{wording.format.position(mark)}</Text>
        {mark.note !== '' && <Text selectable>{mark.note}</Text>}
        <WayFigures to={mark} />
      </Card>
    </PlaceSheet>
  );
}
