import type { CrewMember } from '../../contract/records';
import type { Translate } from '../i18n/keys';
import type { Wording } from '../i18n/wording';
import { coverOf } from '../lib/crew/cover';
import { isManned, type Turn } from '../lib/crew/schedule';
import type { SharedText } from '../lib/ports';

type Schedule = { crew: CrewMember[]; turns: Turn[]; vesselName: string | null; nowMs: number };

export function crewNames(t: Translate, members: CrewMember[]): string {
  return members.map(({ name }) => name).join(', ') || t('crew.nobody');
}

/** Plain lines, since messaging apps keep no columns. Gaps stand among the watches. */
export function scheduleText(
  { t, format }: Wording,
  { crew, turns, vesselName, nowMs }: Schedule,
): SharedText {
  const subject = vesselName ? t('crew.text.title', { name: vesselName }) : t('crew.schedule');
  const gaps = coverOf(turns).filter(({ kind }) => kind === 'gap');
  const day = [...turns.filter(isManned), ...gaps.map((gap) => ({ ...gap, members: [] }))];
  const lines = [
    subject,
    t('crew.shipsTime', { offset: format.utcOffset(nowMs) }),
    '',
    ...day
      .sort((a, b) => a.startMin - b.startMin)
      .map((span) => `${format.daySpan(span)}  ${crewNames(t, span.members)}`),
    '',
    t('crew.members.title'),
    ...crew.map(({ name, role }) => `${name} (${t(`crew.roles.${role}`)})`),
  ];
  return { subject, body: lines.join('\n') };
}
