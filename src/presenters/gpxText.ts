import type { Wording } from '../i18n/wording';
import { countPlanned, type Plan, type Problem } from '../lib/gpx/plan';
import type { Refusal } from '../lib/gpx/refusal';

const MAX_PROBLEMS_TOLD = 20;

export function refusalText(refusal: Refusal, { t }: Wording): string {
  if ('line' in refusal) return t(`gpx.refused.${refusal.reason}`, { line: refusal.line });
  if ('limit' in refusal) return t(`gpx.refused.${refusal.reason}`, { count: refusal.limit });
  return t(`gpx.refused.${refusal.reason}`);
}

function problemText({ reason, ...facts }: Problem, { t }: Wording): string {
  return t(`gpx.problem.${reason}`, { name: '', line: 0, count: 0, ...facts });
}

/** What cannot be added and why, a sentence for each. */
export function problemTexts(plan: Plan, wording: Wording): string[] {
  const { problems } = plan;
  if (problems.length + countPlanned(plan) === 0) return [wording.t('gpx.nothing')];
  const told = problems.slice(0, MAX_PROBLEMS_TOLD).map((each) => problemText(each, wording));
  const count = problems.length - told.length;
  return count > 0 ? [...told, wording.t('gpx.more', { count })] : told;
}
