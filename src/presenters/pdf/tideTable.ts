import type { Waypoint } from '../../../contract/records';
import type { TideCache } from '../../../contract/tides';
import { joined } from '../../i18n/joined';
import { UNKNOWN } from '../../i18n/numerals';
import type { Wording } from '../../i18n/wording';
import type { Plan } from '../../lib/plan/plan';
import type { PrintedTable } from '../../lib/printout';
import { gateText, turnTexts } from '../gateText';
import { ruleText, stationText } from '../tideText';
import { moment } from './printoutText';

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
  const gates = rows.flatMap(({ waypoint, etaMs, gate }, index) => {
    if (!gate || !waypoint.gate) return [];
    const about = [gateText(gate, wording), ruleText(waypoint.gate, wording)];
    return { index, waypoint, atMs: etaMs, tide: gate.tide, about, strong: gate.state !== 'open' };
  });
  const ports = calls.map((call) => ({
    ...call,
    about: [t(`paper.plan.${call.kind}`), ...(call.tide ? [] : [t('paper.plan.noTide')])],
    strong: false,
  }));
  return [...gates, ...ports].sort((a, b) => a.index - b.index);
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
        [waypoint.name, atMs === null ? UNKNOWN : moment(atMs, wording)],
        about,
        tide && atMs !== null ? turnTexts(tide, atMs, wording) : [UNKNOWN],
        tide ? [joined(tide.name, stationText(tide, waypoint, wording))] : [UNKNOWN],
      ];
      return { cells: cells.map((lines) => lines.join('\n')), strong };
    }),
  };
}
