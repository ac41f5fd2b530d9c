import { useIsFocused } from '@react-navigation/native';
import { useCallback, useMemo, useState, type ComponentProps, type ReactNode } from 'react';

import type { LatLon } from '../../../../contract/records';
import { useCommand } from '../../../hooks/useCommand';
import { useWording } from '../../../hooks/useWording';
import { hasLength } from '../../../lib/route/leg';
import type { ChartPress, ChartView } from '../../../map/ChartView';
import type { Overlay } from '../../../map/overlay';
import { useDismissKey, useSheetOpen } from '../../../ui';
import type { ChartControls } from '../ChartControls';
import { RulerCard } from './RulerCard';
import { rulerOverlay } from './rulerOverlay';

export type Ruler = {
  measuring: boolean;
  buttons: ComponentProps<typeof ChartControls>['buttons'];
  overlays: Overlay[];
  /** To be spread over the chart's own, which they replace while measuring. */
  gestures: Pick<ComponentProps<typeof ChartView>, 'draggable' | 'onPress' | 'onLongPress'>;
  /** To be rendered inside the chart. */
  card: ReactNode;
};

/** The same object until the ruler changes, so that its chart can skip a render. */
export function useRuler(available = true): Ruler {
  const { t, format } = useWording();
  const [laid, setLaid] = useState<(LatLon & { id: string })[] | null>(null);
  const points = available ? laid : null;
  const measuring = points !== null;

  const toggle = useCallback(() => setLaid(measuring ? null : []), [measuring]);
  const removeLast = useCallback(() => setLaid((all) => all && all.slice(0, -1)), []);

  useCommand('ruler', available && toggle, measuring);
  useCommand('undo', measuring && points.length > 0 && removeLast);
  const covered = useSheetOpen(measuring);
  useDismissKey(useIsFocused() && measuring && !covered, toggle);

  return useMemo(() => {
    function add({ position }: ChartPress): void {
      setLaid((all) => {
        const last = all?.at(-1);
        // A double click would end in a span that has no bearing.
        if (!all || (last && !hasLength({ from: last, to: position }))) return all;
        return [...all, { ...position, id: String(all.length) }];
      });
    }

    function onDrop(id: string, to: LatLon): void {
      setLaid((all) => all && all.map((point) => (point.id === id ? { ...to, id } : point)));
    }

    const button = {
      testID: 'chart-ruler',
      icon: 'ruler',
      label: t('desktop.ruler.title'),
      checked: measuring,
      onPress: toggle,
    } as const;

    return {
      measuring,
      overlays: measuring ? [rulerOverlay(points, format)] : [],
      buttons: available ? [button] : [],
      gestures: measuring ? { onPress: add, onLongPress: add, draggable: { points, onDrop } } : {},
      card: measuring && <RulerCard points={points} onRemoveLast={removeLast} />,
    };
  }, [available, measuring, points, toggle, removeLast, t, format]);
}
