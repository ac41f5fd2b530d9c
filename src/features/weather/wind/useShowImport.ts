import { CommonActions, useNavigation } from '@react-navigation/native';

import type { LatLon } from '../../../../contract/records';
import { useServices } from '../../../hooks/useServices';
import { windAt, type Grid, type GridHead } from '../../../lib/wind/grid';
import { placeWithWind } from '../../../lib/wind/outlook';
import type { ChartRequest } from '../../chart/useFraming';

export type ShowImport = {
  /** Whether it has wind at the screen's place. */
  coversPlace(head: GridHead): boolean;
  onChart(head: GridHead): void;
  /** Asks for the table, at a place in the import's area if the screen's is not there. */
  inTable(head: GridHead): Promise<void>;
};

export function useShowImport(
  place: LatLon | null,
  onTable: (elsewhere: LatLon | null) => void,
): ShowImport {
  const navigation = useNavigation();
  const { wind, settings } = useServices();
  const gridOf = ({ id }: GridHead): Grid | undefined =>
    wind.state.getState().grids.find((grid) => grid.id === id);

  function coversPlace(head: GridHead): boolean {
    const grid = gridOf(head);
    return Boolean(grid && place && grid.timesMs.some((ms) => windAt(grid, place, ms)));
  }

  function choose({ id, bbox }: GridHead): Promise<void> {
    wind.choice.setState({ id });
    return wind.load(bbox);
  }

  return {
    coversPlace,
    onChart(head) {
      void choose(head);
      settings.update({ windOnChart: true });
      navigation.dispatch(
        CommonActions.navigate('Chart', { grib: head.id } satisfies ChartRequest),
      );
    },
    async inTable(head) {
      await choose(head);
      const grid = gridOf(head);
      onTable(grid && !coversPlace(head) ? placeWithWind(grid) : null);
    },
  };
}
