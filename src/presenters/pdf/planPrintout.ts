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
import {
  adviceText,
  durationTitle,
  fuelTitle,
  fuelVerdict,
  legSpeedText,
  lightText,
  planWindText,
  stopText,
  windSourceTexts,
  zonedMomentText,
} from '../planText';
import { tideTable } from './tideTable';
import { vesselFacts } from './printoutText';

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
      fact(
        boat ? 'paper.plan.liveAt' : 'plan.departure.title',
        zonedMomentText(plan.departureMs, wording),
      ),
      fact(
        'paper.plan.arrival',
        arrivalMs === null ? UNKNOWN : zonedMomentText(arrivalMs, wording),
      ),
    ],
    boat ? [fact('common.position', format.position(boat))] : [],
    [
      fact('routes.figures.distance', format.distance(plan.distanceNm, 1).text),
      { label: durationTitle(plan, wording), value: format.duration(plan.durationMs).text },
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
    const remarks = [legSpeedText(row, plan, wording), row.waypoint.note, stopText(row, wording)];
    const printed = {
      cells: columns.map(({ text }) => text(row, index)),
      strong: gate !== null,
      remark: remarks.filter(Boolean).join('\n'),
    };
    const last = tables.at(-1);
    if (last?.caption === caption && last.rows.length < MAX_TABLE_ROWS) last.rows.push(printed);
    else tables.push({ caption, columns, rows: [printed] });
  }
  return tables;
}

function sourceNotes(plan: Plan, nowMs: number, wording: Wording): string[] {
  const { t } = wording;
  const timed = [...plan.rows.map(({ gate }) => gate), ...plan.calls];
  const tides = new Set(timed.flatMap((each) => each?.tide?.attribution ?? []));
  const winds = windSourceTexts(plan, nowMs, wording);
  return [
    ...(winds.length > 0 ? [t('wind.caution'), `${winds.join('; ')}.`] : []),
    ...(tides.size > 0
      ? [t('paper.plan.tides'), t('tides.source', { source: [...tides].join('; ') })]
      : []),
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
    tables: [...waypointTables(plan, wording), tideTable(plan, wording)].filter(
      ({ rows }) => rows.length > 0,
    ),
    notes: [
      [
        t('plan.noStreams'),
        t('paper.plan.legend'),
        ...(plan.fuel ? [t('plan.fuel.addsUp')] : []),
        t('paper.plan.disclaimer'),
      ].join(' '),
      [
        t('paper.made', { moment: zonedMomentText(nowMs, wording) }),
        t('paper.plan.coast'),
        ...sourceNotes(plan, nowMs, wording),
      ].join(' '),
    ],
    pageNumber: (page, pages) => t('paper.page', { page, pages }),
  };
}
