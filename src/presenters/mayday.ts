import type { Vessel } from '../../contract/records';
import { NO_BREAK } from '../i18n/numerals';
import { createWording, type Wording } from '../i18n/wording';
import type { CallPosition, NatureOfDistress } from '../lib/emergency';
import { HOUR_MS, MINUTE_MS } from '../lib/measures';
import { offByMs, type Fall } from '../lib/mob';
import { DEFAULT_SETTINGS } from '../lib/settings';
import { positionInWords, RADIO_DECIMALS, spelled } from './radioWords';

const MAYDAY = 'MAYDAY';
/** From this age on, a time of day alone could be taken for today's. */
const AMBIGUOUS_TIME_MS = 12 * HOUR_MS;

/** What is not known is left as a blank in brackets, for the caller to fill. */
export type CallFacts = {
  vessel: Vessel | null;
  position: CallPosition | null;
  nature: NatureOfDistress | null;
  /** A running MOB is told of whatever the nature is. */
  fall: Fall | null;
};

/** `words` is how the line's call sign or position is said. */
export type CallLine = { text: string; words?: string };

const thrice = (word: string): string[] => [word, word, word];

function identityLines(vessel: Vessel | null, { t, format }: Wording): CallLine[] {
  const name = vessel?.name ?? t('emergency.blank.name');
  const callSign = vessel?.callSign;
  const mmsi = vessel?.mmsi && format.mmsi(vessel.mmsi);
  const words = callSign ? spelled(callSign, t) : undefined;
  const labelled = [
    callSign && t('emergency.call.callSign', { callSign }),
    mmsi && `MMSI${NO_BREAK}${mmsi}`,
  ].filter(Boolean);
  return [
    { text: t('emergency.call.thisIs', { names: thrice(name).join(', ') }) },
    ...(labelled.length > 0 ? [{ text: labelled.join(', '), words }] : []),
    { text: `${MAYDAY} ${[name, callSign, mmsi].filter(Boolean).join(', ')}`, words },
  ];
}

function positionLine(position: CallPosition | null, { t, format }: Wording): CallLine {
  if (!position)
    return { text: t('emergency.call.position', { position: t('emergency.blank.position') }) };
  const { fix, ageMs, standing } = position;
  const figures = format.position(fix, RADIO_DECIMALS);
  const words = positionInWords(fix, t);
  if (standing === 'present')
    return { text: t('emergency.call.position', { position: figures }), words };
  const age = ageMs >= AMBIGUOUS_TIME_MS ? ` (${format.age(ageMs)})` : '';
  const time = `${format.utcTime(fix.t)}${age}`;
  return { text: t(`emergency.call.${standing}`, { time, position: figures }), words };
}

/** A position from another minute is given as the boat's at that time, never as the person's. */
function fallLines(fall: Fall, boat: CallPosition | null, wording: Wording): CallLine[] {
  const { t, format } = wording;
  const time = format.utcTime(fall.t);
  const fix = fall.position;
  if (fix && offByMs(fall) < MINUTE_MS) {
    const position = format.position(fix, RADIO_DECIMALS);
    return [
      { text: t('emergency.call.fellAt', { time, position }), words: positionInWords(fix, t) },
    ];
  }
  const fell = { text: t('emergency.call.fell', { time }) };
  if (!fix || fix.t === boat?.fix.t) return [fell];
  return [fell, positionLine({ fix, ageMs: fall.t - fix.t, standing: 'earlier' }, wording)];
}

/** The distress call and message, in the order of the ITU Radio Regulations. */
export function maydayCall(
  { vessel, position, nature, fall }: CallFacts,
  wording: Wording,
): CallLine[] {
  const { t } = wording;
  const persons = vessel?.personsOnBoard ?? t('emergency.blank.persons');
  return [
    { text: thrice(MAYDAY).join(' ') },
    ...identityLines(vessel, wording),
    positionLine(position, wording),
    { text: t(nature ? `emergency.nature.${nature}` : 'emergency.blank.nature') },
    ...(fall ? fallLines(fall, position, wording) : []),
    { text: t('emergency.call.assistance') },
    { text: t('emergency.call.persons', { persons }) },
    { text: t('emergency.call.over') },
  ];
}

/**
 * English is always there, as the app's language says nothing of the waters. It leads for German
 * sailors, who learn to make the call in English.
 */
export function callWordings(own: Wording): Wording[] {
  if (own.language === 'en') return [own];
  const english = createWording({ language: 'en', preferred: [], units: DEFAULT_SETTINGS.units });
  return own.language === 'de' ? [english, own] : [own, english];
}
