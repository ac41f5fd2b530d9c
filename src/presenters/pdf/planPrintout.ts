import type { Vessel } from '../../../contract/records';
import type { PlainKey } from '../../i18n/keys';
import { UNKNOWN } from '../../i18n/numerals';
import type { Wording } from '../../i18n/wording';
import type { Plan, PlanRow } from '../../lib/plan/plan';
import type {
  PrintedColumn,
  PrintedFact,
  PrintedSketch,
  PrintedTable,
  Printout,
} from '../../lib/printout';
import { gateText, turnTexts } from '../gateText';
import { adviceText, fuelTitle, fuelVerdict, lightText, planWindText } from '../planText';
import { ruleText, stationText } from '../tideText';
import { sourceText } from '../windText';
import { moment, vesselFacts } from './printoutText';

/** A table is set in one piece, during which no alarm can sound. */
const MAX_TABLE_ROWS = 100;

export type SketchedPlan = { name: string; plan: Plan; sketch: PrintedSketch };

type Column = PrintedColumn & { text: (row: PlanRow, index: number) => string };

function planFacts(plan: Plan, vessel: Vessel | null, wording: Wording): PrintedFact[][] {
  const { t, format } = wording;
  const { boat, fuel, advice, rows } = plan;
  const arrivalMs = rows[rows.length - 1].etaMs;
  const identity = vesselFacts(vessel, wording);
  const fact = (key: PlainKey, value: string): PrintedFact => ({ label: t(key), value });
  const speed = fact(
    boat ? 'plan.live.speed' : 'plan.plannedSpeed',
    format.speed(plan.speedKn).text,
  );
  return [
    identity.slice(0, 2),
    [...identity.slice(2), speed],
    [
      fact(boat ? 'paper.plan.liveAt' : 'plan.departure.title', moment(plan.departureMs, wording)),
      fact('paper.plan.arrival', arrivalMs === null ? UNKNOWN : moment(arrivalMs, wording)),
    ],
    boat ? [fact('common.position', format.position(boat))] : [],
    [
      fact('routes.figures.distance', format.distance(plan.distanceNm, 1).text),
      fact('trips.duration', format.duration(plan.durationMs).text),
    ],
    fuel ? [{ label: fuelTitle(fuel, wording), value: fuelVerdict(fuel, wording) }] : [],
    advice ? [fact('tides.gates.title', adviceText(advice, wording))] : [],
  ].filter((row) => row.length > 0);
}

/** Fuel and wind are left out where no row has any. */
function waypointColumns({ rows, fuel }: Plan, wording: Wording): Column[] {
  const { t, format } = wording;
  const columns: Column[] = [
    {
      head: t('paper.plan.number'),
      share: 11,
      align: 'right',
      text: (_, index) => format.number(index + 1),
    },
    {
      head: t('routes.legs.waypoint'),
      share: 31,
      align: 'left',
      text: ({ waypoint }) => waypoint.name,
    },
    {
      head: t('common.position'),
      share: 26,
      align: 'left',
      text: ({ waypoint }) => format.position(waypoint),
    },
    {
      head: t('paper.plan.bearing'),
      share: 16,
      align: 'right',
      text: ({ leg }) => (leg ? format.bearing(leg.bearingDeg).text : ''),
    },
    {
      head: t('paper.plan.leg'),
      share: 19,
      align: 'right',
      text: ({ leg }) => (leg ? format.distance(leg.distanceNm, 1).text : ''),
    },
    {
      head: t('plan.eta'),
      share: 13,
      align: 'right',
      text: ({ etaMs }) => (etaMs === null ? UNKNOWN : format.time(etaMs)),
    },
    {
      head: t('paper.plan.light'),
      share: 22,
      align: 'left',
      text: ({ light }) => lightText(light, wording),
    },
  ];
  if (fuel) {
    columns.push({
      head: t('plan.fuel.title'),
      share: 21,
      align: 'right',
      text: ({ fuelL }) => format.volume(fuelL).text,
    });
  }
  if (rows.some(({ wind }) => wind)) {
    columns.push({
      head: t('plan.wind'),
      share: 26,
      align: 'right',
      text: ({ wind }) => (wind ? planWindText(wind, wording) : UNKNOWN),
    });
  }
  return columns;
}

/** One table a day, and another when the clocks change. */
function waypointTables(plan: Plan, wording: Wording): PrintedTable[] {
  const { t, format } = wording;
  const columns = waypointColumns(plan, wording);
  const tables: PrintedTable[] = [];
  for (const [index, row] of plan.rows.entries()) {
    const { etaMs, gate } = row;
    const caption =
      etaMs === null
        ? t('routes.figures.waypoints')
        : `${format.date(etaMs)} · ${format.utcOffset(etaMs)}`;
    const printed = { cells: columns.map(({ text }) => text(row, index)), strong: gate !== null };
    const last = tables.at(-1);
    if (last?.caption === caption && last.rows.length < MAX_TABLE_ROWS) last.rows.push(printed);
    else tables.push({ caption, columns, rows: [printed] });
  }
  return tables;
}

function gateTable({ rows }: Plan, wording: Wording): PrintedTable {
  const { t, format } = wording;
  return {
    caption: t('tides.gates.title'),
    columns: [
      { head: t('paper.plan.number'), share: 11, align: 'right' },
      { head: t('routes.legs.waypoint'), share: 35, align: 'left' },
      { head: t('paper.plan.window'), share: 54, align: 'left' },
      { head: t('tides.table'), share: 34, align: 'left' },
      { head: t('tides.form.station'), share: 50, align: 'left' },
    ],
    rows: rows.flatMap(({ waypoint, etaMs, gate }, index) => {
      if (!gate || !waypoint.gate) return [];
      const cells = [
        [format.number(index + 1)],
        [waypoint.name, etaMs === null ? UNKNOWN : moment(etaMs, wording)],
        [gateText(gate, wording), ruleText(waypoint.gate, wording)],
        gate.tide ? turnTexts(gate, wording) : [UNKNOWN],
        gate.tide ? [gate.tide.name, stationText(gate.tide, waypoint, wording)] : [UNKNOWN],
      ];
      return { cells: cells.map((lines) => lines.join('\n')), strong: gate.state !== 'open' };
    }),
  };
}

function sourceNotes({ rows }: Plan, nowMs: number, wording: Wording): string[] {
  const { t } = wording;
  const tides = new Set(rows.flatMap(({ gate }) => gate?.tide?.attribution ?? []));
  const grids = new Set(rows.flatMap(({ wind }) => wind?.grid ?? []));
  return [
    ...[...grids].map((grid) => `${t('wind.caution')} ${sourceText(grid, nowMs, wording)}.`),
    ...(tides.size > 0 ? [t('paper.plan.tides')] : []),
    ...[...tides].map((source) => t('tides.source', { source })),
  ];
}

export function planPrintout(
  { name, plan, sketch }: SketchedPlan,
  vessel: Vessel | null,
  nowMs: number,
  wording: Wording,
): Printout {
  const { t, language } = wording;
  return {
    language,
    kind: t('plan.title'),
    title: name,
    facts: planFacts(plan, vessel, wording),
    sketch,
    tables: [...waypointTables(plan, wording), gateTable(plan, wording)].filter(
      ({ rows }) => rows.length > 0,
    ),
    notes: [
      `${t('plan.noStreams')} ${t('paper.plan.legend')}`,
      t('paper.plan.coast'),
      t('paper.plan.disclaimer'),
      ...sourceNotes(plan, nowMs, wording),
      t('paper.made', { moment: moment(nowMs, wording) }),
    ],
    pageNumber: (page, pages) => t('paper.page', { page, pages }),
  };
}
