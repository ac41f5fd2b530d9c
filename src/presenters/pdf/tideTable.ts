import type { Waypoint } from '../../../contract/records';
import type { TideCache } from '../../../contract/tides';
import { joined } from '../../i18n/joined';
import { UNKNOWN } from '../../i18n/numerals';
import type { Wording } from '../../i18n/wording';
import type { PlanGate } from '../../lib/plan/gate';
import type { Plan } from '../../lib/plan/plan';
import type { PrintedTable } from '../../lib/printout';
import { gateText, turnTexts } from '../gateText';
import { zonedMomentText } from '../planText';
import { ruleText, stationText } from '../tideText';

type Line = {
  index: number;
  waypoint: Waypoint;
  atMs: number | null;
  tide: TideCache | null;
  about: string[];
  strong: boolean;
};

/** Gates, departures and arrivals, in the order that the boat meets them. */
function linesOf({ rows, calls }: Plan, wording: Wording): Line[] {
  const { t } = wording;
  function gateLines(index: number, gate: PlanGate | null, atMs: number | null): Line[] {
    const { waypoint } = rows[index];
    if (!gate || !waypoint.gate) return [];
    // On paper the other direction's hours would be taken for this one's.
    const rule = waypoint.gate.reversed ? [] : [ruleText(waypoint.gate, wording)];
    const about = [gateText(gate, wording), ...rule];
    return [{ index, waypoint, atMs, tide: gate.tide, about, strong: gate.state !== 'open' }];
  }
  const gates = rows.flatMap(({ etaMs, stopMs, gate, exitGate }, index) => [
    ...gateLines(index, gate, etaMs),
    ...gateLines(index, exitGate, etaMs && etaMs + stopMs),
  ]);
  const ports = calls.map((call) => ({
    ...call,
    about: [t(`paper.plan.${call.kind}`), ...(call.tide ? [] : [t('paper.plan.noTide')])],
    strong: false,
  }));
  return [...gates, ...ports].sort((a, b) => a.index - b.index || (a.atMs ?? 0) - (b.atMs ?? 0));
}

export function tideTable(plan: Plan, wording: Wording): PrintedTable {
  const { t, format } = wording;
  return {
    caption: t('paper.plan.tideTable'),
    columns: [
      { head: t('paper.plan.number'), share: 10, align: 'right' },
      { head: t('routes.legs.waypoint'), share: 42, align: 'left' },
      { head: t('paper.plan.window'), share: 46, align: 'left' },
      { head: t('tides.table'), share: 47, align: 'left' },
      { head: t('tides.form.station'), share: 52, align: 'left' },
    ],
    rows: linesOf(plan, wording).map(({ index, waypoint, atMs, tide, about, strong }) => {
      const cells = [
        [format.number(index + 1)],
        [waypoint.name, atMs === null ? UNKNOWN : zonedMomentText(atMs, wording)],
        about,
        tide && atMs !== null ? turnTexts(tide, atMs, wording) : [UNKNOWN],
        tide ? [joined(tide.name, stationText(tide, waypoint, wording))] : [UNKNOWN],
      ];
      return { cells: cells.map((lines) => lines.join('\n')), strong };
    }),
  };
}
