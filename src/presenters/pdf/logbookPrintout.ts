import type { Aboard, LogEntry, Track, TrackSummary } from '../../../contract/records';
import { NO_BREAK, UNKNOWN } from '../../i18n/numerals';
import type { Wording } from '../../i18n/wording';
import { logLines } from '../../lib/log/lines';
import type {
  PrintedFact,
  PrintedRow,
  PrintedSketch,
  PrintedTable,
  Printout,
} from '../../lib/printout';
import { isUntimed } from '../../lib/track/untimed';
import { amendmentOf, entryText } from '../entryText';
import { zonedMomentText } from '../planText';
import { tripName } from '../tripName';
import { vesselFacts } from './printoutText';

type LoggedTrip = Aboard & {
  track: Track;
  totals: Pick<TrackSummary, 'distanceNm' | 'durationMs' | 'engineMs'>;
  sketch?: PrintedSketch;
  entries: LogEntry[];
};

function timeFacts(track: Track, wording: Wording): PrintedFact[] {
  if (isUntimed(track)) return [];
  const { startedAt, endedAt } = track;
  const { t } = wording;
  return [
    { label: t('paper.logbook.start'), value: zonedMomentText(Date.parse(startedAt), wording) },
    {
      label: t('paper.logbook.end'),
      value: endedAt ? zonedMomentText(Date.parse(endedAt), wording) : t('paper.logbook.running'),
    },
  ];
}

function totalFacts(totals: LoggedTrip['totals'], { t, format }: Wording): PrintedFact[] {
  return [
    { label: t('trips.distance'), value: format.distance(totals.distanceNm, 1).text },
    { label: t('trips.duration'), value: format.duration(totals.durationMs).text },
    { label: t('trips.engineHours'), value: format.duration(totals.engineMs).text },
  ];
}

function crewFacts({ crew }: LoggedTrip, { t }: Wording): PrintedFact[] {
  if (crew.length === 0) return [];
  const label = t('paper.logbook.crew');
  const members = crew.map(({ name, role }) => `${name} (${t(`crew.roles.${role}`)})`);
  return [{ label, value: members.map((member) => member.replaceAll(' ', NO_BREAK)).join(', ') }];
}

function entryRow(entry: LogEntry, wording: Wording): PrintedRow {
  const { t, format } = wording;
  const { title, details } = entryText(entry, wording);
  const amended = amendmentOf(entry);
  const { event, windKn, windDirDeg } = entry;
  return {
    strong: event.type === 'mob' || event.type === 'distress',
    cells: [
      format.time(Date.parse(entry.t)),
      [amended ? t(`paper.logbook.${amended}`, { entry: title }) : title, ...details].join('\n'),
      format.position(entry.position),
      format.run(entry.runNm ?? null).value,
      format.speed(entry.sogKn).value,
      format.bearing(entry.cogDeg).value,
      windKn === null
        ? UNKNOWN
        : `${format.bearing(windDirDeg).value} · ${format.speed(windKn).value}`,
    ],
  };
}

/** One table a day, and another when the clocks change, so that no time can be read in two ways. */
function dayTables({ entries, track }: LoggedTrip, wording: Wording): PrintedTable[] {
  const { t, format } = wording;
  const unit = format.unit('speed');
  const columns: PrintedTable['columns'] = [
    { head: t('paper.logbook.columns.time'), share: 13, align: 'left' },
    { head: t('paper.logbook.columns.entry'), share: 52, align: 'left' },
    { head: t('common.position'), share: 45, align: 'left' },
    {
      head: t('paper.logbook.columns.run', { unit: format.unit('distance') }),
      share: 18,
      align: 'right',
    },
    { head: t('paper.logbook.columns.sog', { unit }), share: 16, align: 'right' },
    { head: t('paper.logbook.columns.cog'), share: 12, align: 'right' },
    { head: t('paper.logbook.columns.wind', { unit }), share: 23, align: 'right' },
  ];
  const tables: PrintedTable[] = [];
  // Paper reads oldest first, so the line that closes a day on the screen opens it here.
  for (const { entry, utcMs, closesDay } of logLines(entries, track.id).reverse()) {
    if (closesDay) {
      const caption = `${format.date(utcMs)} · ${format.utcOffset(utcMs)}`;
      tables.push({ caption, columns, rows: [] });
    }
    tables[tables.length - 1].rows.push(entryRow(entry, wording));
  }
  return tables;
}

export function logbookPrintout(trip: LoggedTrip, nowMs: number, wording: Wording): Printout {
  const { t, language } = wording;
  const tables = dayTables(trip, wording);
  const vessel = vesselFacts(trip.vessel, wording);
  const totals = totalFacts(trip.totals, wording);
  return {
    language,
    kind: t('logbook.title'),
    title: tripName(trip.track, wording),
    facts: [
      vessel.slice(0, 1),
      vessel.slice(1),
      timeFacts(trip.track, wording),
      totals.slice(0, 2),
      totals.slice(2),
      crewFacts(trip, wording),
    ].filter((row) => row.length > 0),
    sketch: trip.sketch,
    tables,
    notes: [
      t(tables.length > 0 ? 'paper.logbook.legend' : 'paper.logbook.empty'),
      ...(trip.sketch ? [t('paper.plan.coast')] : []),
      t('paper.made', { moment: zonedMomentText(nowMs, wording) }),
    ],
    pageNumber: (page, pages) => t('paper.page', { page, pages }),
  };
}
