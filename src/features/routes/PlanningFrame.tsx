import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '../../hooks/useLayout';
import { space, useTheme, widths } from '../../theme';
import { InsetsTaken, Screen } from '../../ui';
import { usePlanningLayout } from './usePlanningLayout';

/** Leaves the chart about half of a small phone on its side. */
const LOW_PANE_WIDTH = 300;
/** Holds the plan's columns beside a grip and a name. */
const DESKTOP_PANE_WIDTH = 460;

type Props = Pick<ComponentProps<typeof Screen>, 'title' | 'onBack' | 'actions' | 'footer'> & {
  chart: ReactNode;
  /** Where the two do not fit side by side, gives all the room to this one. */
  only?: 'chart' | 'inspector';
  children: ReactNode;
};

/** A route's chart with its inspector. */
export function PlanningFrame({ chart, only, children, ...screen }: Props): ReactNode {
  const layout = usePlanningLayout();
  const paneWidth = useLayout().desktop ? DESKTOP_PANE_WIDTH : widths.sidePane;
  const edge = { borderColor: useTheme().colors.line };
  const stacked = layout === 'stacked';
  const pane = [styles.pane, edge, { width: layout === 'low' ? LOW_PANE_WIDTH : paneWidth }];

  // One tree for all layouts, so that turning the device keeps open sheets and what was typed.
  return (
    <View style={styles.panes}>
      {!stacked && <InsetsTaken right>{chart}</InsetsTaken>}
      <View style={stacked ? styles.column : pane}>
        <InsetsTaken left={!stacked}>
          <Screen {...screen} scroll={false} wide={stacked}>
            <View style={[styles.column, styles.toFooter]}>
              {stacked && (
                <View style={[styles.chartAbove, edge, only === 'inspector' && styles.hidden]}>
                  <InsetsTaken top right bottom left>
                    {chart}
                  </InsetsTaken>
                </View>
              )}
              {!(stacked && only === 'chart') && <View style={styles.column}>{children}</View>}
            </View>
          </Screen>
        </InsetsTaken>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, gap: space.md },
  toFooter: { marginBottom: -space.lg },
  chartAbove: { flex: 1, marginHorizontal: -space.lg, borderTopWidth: 1, borderBottomWidth: 1 },
  // The chart stays mounted, to keep its view.
  hidden: { display: 'none' },
  panes: { flex: 1, flexDirection: 'row' },
  pane: { borderLeftWidth: 1 },
});
