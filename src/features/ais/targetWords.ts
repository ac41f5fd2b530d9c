import { joined } from '../../i18n/joined';
import type { Wording } from '../../i18n/wording';
import { beaconKind } from '../../lib/ais/beacon';
import { shipKindOf, statusOf } from '../../lib/ais/codes';
import type { Target } from '../../lib/ais/target';
import { isLyingStill, targetStatusOf, type TargetStatus } from '../../lib/ais/targetStatus';
import { beaconName, silenceText } from '../../presenters/alarmText';
import type { ColorName } from '../../theme';

const COLORS: Partial<Record<TargetStatus, ColorName>> = {
  distress: 'port',
  danger: 'port',
  test: 'warning',
  clearing: 'warning',
  lost: 'muted',
};

export function targetColor(target: Target): ColorName {
  return COLORS[targetStatusOf(target)] ?? 'text';
}

export function targetName({ kind, mmsi, name }: Target, wording: Wording): string {
  return kind === 'beacon' ? beaconName(mmsi, wording) : (name ?? wording.format.mmsi(mmsi));
}

/** For a target of which only the MMSI is left. */
export function stationName(mmsi: string, wording: Wording): string {
  return beaconKind(mmsi) ? beaconName(mmsi, wording) : wording.format.mmsi(mmsi);
}

export function typeWord(target: Target, { t }: Wording): string | null {
  const kind = shipKindOf(target);
  return kind && t(`ais.type.${kind}`);
}

export function statusWord(target: Target, { t }: Wording): string | null {
  const status = statusOf(target);
  return status && t(`ais.status.${status}`);
}

/** The target's main status. For a ship without a CPA, it says why there is none. */
export function leadingWord(target: Target, wording: Wording): string | null {
  const standing = targetStatusOf(target);
  if (standing !== 'lost' && standing !== 'danger' && isLyingStill(target))
    return statusWord(target, wording);
  if (standing === 'closing' || standing === 'unjudged') return typeWord(target, wording);
  return joined(wording.t(`ais.standing.${standing}`), silenceText(target, wording));
}
