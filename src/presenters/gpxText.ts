import type { Wording } from '../i18n/wording';
import { countPlanned, type Plan, type Problem } from '../lib/gpx/plan';
import type { Refusal } from '../lib/gpx/refusal';
import type { Detail, Update } from '../lib/gpx/updates';
import { markName } from './placeNames';
import { tripName } from './tripName';

const MAX_PROBLEMS_TOLD = 20;

export function refusalText(refusal: Refusal, { t }: Wording): string {
  if ('line' in refusal) return t(`gpx.refused.${refusal.reason}`, { line: refusal.line });
  if ('limit' in refusal) return t(`gpx.refused.${refusal.reason}`, { count: refusal.limit });
  return t(`gpx.refused.${refusal.reason}`);
}

function problemText({ reason, ...facts }: Problem, { t, format }: Wording): string {
  const distance = 'toleranceM' in facts ? format.length(facts.toleranceM).text : '';
  return t(`gpx.problem.${reason}`, { name: '', line: 0, count: 0, distance, ...facts });
}

/** What cannot be added and why, a sentence for each. */
export function problemTexts(plan: Plan, wording: Wording): string[] {
  const { problems } = plan;
  if (problems.length + countPlanned(plan) === 0) return [wording.t('gpx.nothing')];
  const told = problems.slice(0, MAX_PROBLEMS_TOLD).map((each) => problemText(each, wording));
  const count = problems.length - told.length;
  return count > 0 ? [...told, wording.t('gpx.more', { count })] : told;
}

export function updateName({ kind, stored }: Update, wording: Wording): string {
  if (kind === 'routes') return stored.name;
  return kind === 'marks' ? markName(stored, wording) : tripName(stored, wording);
}

/** What taking the file's version would do, a line for each kind of change. */
export function updateText({ updated, changed, removed }: Update, { t }: Wording): string {
  function listed(what: 'changes' | 'removes', details: Detail[]): string | false {
    const words = details.flatMap((each) =>
      each === 'name' ? [] : t(`gpx.update.detail.${each}`),
    );
    return words.length > 0 && t(`gpx.update.${what}`, { details: words.join(', ') });
  }
  const renamed = changed.includes('name') && t('gpx.update.renames', { name: updated.name ?? '' });
  return [renamed, listed('changes', changed), listed('removes', removed)]
    .filter(Boolean)
    .join('\n');
}
