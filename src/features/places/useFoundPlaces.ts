import { useDeferredValue, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import type { LatLon } from '../../../contract/records';
import { useLatePart } from '../../hooks/useLatePart';
import { useOwnMarks } from '../../hooks/useOwnMarks';
import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import { pastedProblem } from '../../i18n/parse/position';
import { distanceNm } from '../../lib/geo/sphere';
import type { Harbour } from '../../lib/harbour';
import { symbolOf, type OwnMark } from '../../lib/marks';
import { markName } from '../../presenters/placeNames';
import { homeWaters } from '../chart/homeWaters';

/** The order holds until the boat has come this far, so that rows do not swap under a finger. */
const REORDER_NM = 0.5;

type Found = {
  marks: OwnMark[];
  harbours: Harbour[];
  /** The query itself, if it reads as a position. */
  position: LatLon | null;
  /** What to say if nothing is found. */
  notFound: string;
  /** False until the harbours have loaded. */
  complete: boolean;
};

/** The boat, or with no position the skipper's waters. */
function useOrigin(): LatLon | null {
  const services = useServices();
  const [origin, setOrigin] = useState<LatLon | null>(() => homeWaters(services).at(0) ?? null);
  const movedTo = useStore(services.position.state, ({ fix }) =>
    fix && (!origin || distanceNm(origin, fix) > REORDER_NM) ? fix : null,
  );
  if (movedTo) setOrigin(movedTo);
  return movedTo ?? origin;
}

/** What a query finds, nearest first. A mark is also found by its symbol and its note. */
export function useFoundPlaces(typed: string, maxHarbours: number): Found {
  const harbours = useLatePart(useServices().harbours).value;
  const wording = useWording();
  const query = useDeferredValue(typed);
  const origin = useOrigin();
  const own = useOwnMarks();

  const ordered = useMemo(
    () =>
      own
        .map((mark) => ({
          mark,
          awayNm: origin ? distanceNm(origin, mark) : 0,
          words: `${markName(mark, wording)} ${wording.t(`marks.symbols.${symbolOf(mark)}`)} ${mark.note}`,
        }))
        .sort((a, b) => a.awayNm - b.awayNm),
    [own, origin, wording],
  );

  return useMemo(() => {
    const reading = wording.parse.position(query);
    const problem = pastedProblem(reading);
    return {
      marks: ordered.filter(({ words }) => wording.matches(words, query)).map(({ mark }) => mark),
      harbours: harbours?.search(query, origin, maxHarbours) ?? [],
      complete: harbours !== null,
      notFound: wording.t(problem ? `validation.${problem}` : 'marks.notFound'),
      position: reading.ok ? reading.value : null,
    };
  }, [harbours, maxHarbours, ordered, origin, query, wording]);
}
