import { useCallback, useEffect, useState, type ComponentProps } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import type { GoTo, Place } from '../../lib/route/goTo';
import type { ChartView } from '../../map/ChartView';
import { nextLookAhead, type LookAhead } from '../../map/lookAhead';
import { useToast } from '../../ui';
import type { ChartButton } from './ChartControls';

type Following = {
  set(on: boolean): void;
  /** Suspends following, and keeps the skipper's choice for afterwards. */
  pause(paused: boolean): void;
  button: ChartButton;
  /** To be spread over the chart's own. */
  props: Pick<ComponentProps<typeof ChartView>, 'follow' | 'aheadDeg' | 'onUserMove'>;
};

/** The same for as long as one go-to lasts, even while its beacon drifts. */
function goalOf(goTo: GoTo | null): Place | string | undefined {
  if (goTo?.kind === 'place') return goTo.to;
  return goTo?.kind === 'distress' ? goTo.to.id : goTo?.kind;
}

function useAheadDeg(): number | null {
  const { position } = useServices();
  const [aheadDeg, setAheadDeg] = useState<number | null>(null);
  useEffect(() => {
    let ahead: LookAhead | null = null;
    return position.onFix((fix) => {
      ahead = nextLookAhead(ahead, fix);
      setAheadDeg(ahead.courseDeg);
    });
  }, [position]);
  return aheadDeg;
}

/** Keeps the chart on the boat until it is panned, and again when a go-to or MOB begins or ends. */
export function useFollowing(): Following {
  const { helm, position } = useServices();
  const { t } = useWording();
  const toast = useToast();
  const [wanted, setWanted] = useState(true);
  const [paused, pause] = useState(false);
  const set = useCallback((on: boolean) => {
    setWanted(on);
    pause(false);
  }, []);
  const fix = useStore(position.state, (state) => state.fix);
  const aheadDeg = useAheadDeg();
  // A person in the water is astern as often as ahead.
  const centred = useStore(helm.state, ({ goTo }) => goTo?.kind === 'mob');
  const on = wanted && !paused && fix !== null;

  useEffect(
    () =>
      helm.state.subscribe((now, before) => {
        if (goalOf(now.goTo) !== goalOf(before.goTo)) set(true);
      }),
    [helm, set],
  );

  function toggle(): void {
    set(!on);
    if (!fix) toast({ text: t('chart.awaitingFix'), atTop: true });
  }

  return {
    set,
    pause,
    button: {
      testID: 'chart-follow',
      icon: on ? 'crosshairs-gps' : 'crosshairs',
      label: t('chart.follow'),
      checked: on,
      onPress: toggle,
    },
    props: {
      follow: on ? fix : null,
      aheadDeg: centred ? null : aheadDeg,
      onUserMove: () => set(false),
    },
  };
}
