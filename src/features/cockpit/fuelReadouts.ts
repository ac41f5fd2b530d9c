import type { Quantity } from '../../i18n/format/quantity';
import { joined } from '../../i18n/joined';
import type { Wording } from '../../i18n/wording';
import type { FuelOutlook } from '../../lib/fuel/needed';
import { levelPercent } from '../../lib/fuel/tank';
import type { FuelState } from '../../services/vessel/fuel';
import type { ColorName } from '../../theme';
import type { Reading } from './instruments/props';

const LEAST_SHOWN_VOLUME = 0.1;
const WARNING_COLORS = { short: 'port', low: 'warning' } as const;

export function outlookColor(outlook: FuelOutlook | null): ColorName | undefined {
  return outlook?.warning ? WARNING_COLORS[outlook.warning] : undefined;
}

/** At least the smallest figure shown, so that a shortfall never reads 0.0. */
export function shortfallReadout({ shortL }: FuelOutlook, { format }: Wording): Quantity {
  return format.volume(Math.max(shortL, format.toStored(LEAST_SHOWN_VOLUME, 'volume')));
}

/** "17 L short", or "12% on arrival". */
function warningReadout(outlook: FuelOutlook, wording: Wording): Reading {
  const { t, format } = wording;
  if (outlook.warning === 'short') {
    const { text, spoken } = shortfallReadout(outlook, wording);
    return {
      value: t('cockpit.fuelShort', { volume: text }),
      unit: '',
      spoken: t('cockpit.fuelShort', { volume: spoken }),
    };
  }
  const { text, spoken } = format.percent(levelPercent(outlook.shareLeft));
  const unit = t('cockpit.onArrival');
  return { value: text, unit, spoken: `${spoken} ${unit}` };
}

/** The level with its share and range. A warning takes their place, as far as it needs the room. */
export function restReadout(
  { vessel, tank, share, rangeNm, rangeSpeedKn }: FuelState,
  outlook: FuelOutlook | null,
  roomy: boolean,
  wording: Wording,
): Reading {
  const { t, format } = wording;
  const level = format.volume(tank && tank.levelL);
  if (share === null) {
    const invitation = t(vessel ? 'vessel.noFuel.setUp' : 'vessel.setUp');
    return { ...level, unit: `${invitation} ›`, spoken: invitation };
  }
  const percent = format.percent(levelPercent(share));
  const range = format.distance(rangeNm, 1);
  const rangeAtSpeed = (form: 'text' | 'spoken'): string =>
    `${range[form]} ${t('vessel.atSpeed', { speed: format.speed(rangeSpeedKn)[form] })}`;
  const shownRange = rangeNm !== null && (roomy ? rangeAtSpeed('text') : range.text);
  const spokenRange = rangeNm === null ? range.spoken : rangeAtSpeed('spoken');
  const spoken = `${level.spoken}, ${percent.spoken}. ${t('vessel.tank.range')}, ${spokenRange}`;
  if (!outlook?.warning) {
    return { ...level, unit: joined(level.unit, percent.text, shownRange), spoken };
  }
  const warning = warningReadout(outlook, wording);
  return {
    ...level,
    parts: [{ ...level, unit: `${joined(level.unit, roomy && range.text)} ·` }, warning],
    spoken: `${spoken}. ${warning.spoken}`,
  };
}
