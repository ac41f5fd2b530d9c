import type { PlainKey } from '../i18n/keys';
import type { Wording } from '../i18n/wording';

/** More would take the chart's room, as when a browser blocks all storage. */
const MAX_NAMED = 3;

/** By the start of a file's path. The others hold the state of steering, alarms or sync. */
const SUBJECTS: [start: RegExp, subject: PlainKey][] = [
  [/^(routes|folders)/, 'routes.title'],
  [/^marks/, 'marks.title'],
  [/^tracks/, 'trips.title'],
  [/^log/, 'logbook.title'],
  [/^(crew|watches)/, 'crew.title'],
  [/^(vessel|fuel|tank)/, 'vessel.title'],
  [/^(chart|server-charts)/, 'settings.charts.title'],
  [/^(tides|wind|weather)/, 'tides.title'],
  [/^(settings|library-view|harbour-mode)/, 'settings.title'],
  [/^sync/, 'settings.sync.title'],
  [/^anchor/, 'anchor.title'],
];

/** "Routes, Trips": what those files hold, as the skipper knows it. */
export function storedSubjects(paths: readonly string[], { t }: Wording): string {
  const subjects = paths.map(
    (path) => SUBJECTS.find(([start]) => start.test(path))?.[1] ?? 'shell.storage.navigation',
  );
  const names = [...new Set(subjects)].map((subject) => t(subject));
  return (names.length > MAX_NAMED ? [...names.slice(0, MAX_NAMED), '…'] : names).join(', ');
}
