import { DAY_MS, HOUR_MS, isoTime, MINUTE_MS, SECOND_MS } from '../../lib/measures';
import { DAY_MIN, toHHMM, type DaySpan } from '../../lib/timeOfDay';
import { wallMs } from '../../lib/zone';
import { offsetMin } from '../../lib/zoneOffset';
import type { Translate } from '../keys';
import type { Locale } from '../locale';
import { isKnown, MINUS, NO_BREAK, padded, UNKNOWN } from '../numerals';
import { quantity, unknownQuantity, type Quantity, type UnitName } from './quantity';

/** "2 h 05" with the unit "min". `parts` has each figure with its own unit. */
type Duration = Quantity & { parts: Quantity[] };

/** Times and dates are in the device's time zone. */
export type TimeFormat = {
  /** On the 24-hour clock in every region. */
  time(utcMs: number | null): string;
  /** Takes minutes since midnight. */
  timeOfDay(minute: number): string;
  /** "22:00–02:00". One that ends at midnight ends at "24:00". */
  daySpan(span: DaySpan): string;
  /** For the radio: "13:44 UTC". */
  utcTime(utcMs: number): string;
  date(utcMs: number | null): string;
  /** "1 Jun", beside a date that has the year. */
  dayAndMonth(utcMs: number): string;
  /** The offset in force at that moment: "UTC+1". */
  utcOffset(utcMs: number): string;
  /** Always with units, so that a time to go cannot be read as a time of day. */
  duration(durationMs: number | null): Duration;
  /** A running clock: "00:47", and "1:02:05" after an hour. */
  stopwatch(elapsedMs: number): string;
  /** "12 s ago". */
  age(ageMs: number | null): string;
};

/** Passages are reckoned in hours up to two days. */
const LONGEST_IN_HOURS_MS = 2 * DAY_MS;

/** Shifted so that its UTC fields read local time. Null beyond the calendar, as a drifter's ETA. */
function wallClock(utcMs: number | null): Date | null {
  if (utcMs === null) return null;
  const shifted = new Date(wallMs(utcMs));
  return isKnown(shifted.getTime()) ? shifted : null;
}

function createDateWriter({ language, tag }: Locale, year?: 'numeric'): (day: Date) => string {
  // Portugal's own short pattern is all figures, which a mixed crew reads in two ways.
  const borrowsBrazilian = language === 'pt' && tag !== 'pt-BR';
  // In UTC, because a formatter keeps the zone that it was made in, and a boat does not.
  const dates = new Intl.DateTimeFormat(borrowsBrazilian ? 'pt-BR' : tag, {
    day: 'numeric',
    month: 'short',
    year,
    timeZone: 'UTC',
  });
  return (day) => {
    const text = dates.format(day).replace(/\s/g, NO_BREAK);
    if (borrowsBrazilian) return text.replace(/\sde(?=\s)/g, '');
    return language === 'fr' ? text.replace(/^1(?=\s)/, '1er') : text;
  };
}

export function createTimeFormat(t: Translate, locale: Locale): TimeFormat {
  const writeDate = createDateWriter(locale, 'numeric');
  const writeDay = createDateWriter(locale);
  const part = (name: UnitName, count: number, digits = 1): Quantity =>
    quantity(t, name, count, padded(count, digits));

  function durationParts(durationMs: number | null): Quantity[] {
    if (!isKnown(durationMs)) return [unknownQuantity(t)];
    const seconds = Math.max(0, Math.round(durationMs / SECOND_MS));
    if (seconds < 60) return [part('seconds', seconds)];
    const minutes = Math.round(durationMs / MINUTE_MS);
    if (minutes < 60) return [part('minutes', minutes)];
    if (minutes * MINUTE_MS < LONGEST_IN_HOURS_MS) {
      return [part('hours', Math.floor(minutes / 60)), part('minutes', minutes % 60, 2)];
    }
    const hours = Math.round(durationMs / HOUR_MS);
    return [part('days', Math.floor(hours / 24)), part('hours', hours % 24)];
  }

  function duration(durationMs: number | null): Duration {
    const parts = durationParts(durationMs);
    const last = parts[parts.length - 1];
    const leading = parts.slice(0, -1).map(({ text }) => text);
    return {
      parts,
      value: [...leading, last.value].join(NO_BREAK),
      unit: last.unit,
      text: [...leading, last.text].join(NO_BREAK),
      spoken: parts.map(({ spoken }) => spoken).join(' '),
    };
  }

  return {
    time(utcMs) {
      const clock = wallClock(utcMs);
      return clock
        ? `${padded(clock.getUTCHours(), 2)}:${padded(clock.getUTCMinutes(), 2)}`
        : UNKNOWN;
    },
    timeOfDay: toHHMM,
    daySpan({ startMin, lengthMin }) {
      const endMin = startMin + lengthMin;
      return `${toHHMM(startMin)}–${endMin === DAY_MIN ? '24:00' : toHHMM(endMin)}`;
    },
    utcTime: (utcMs) => `${isoTime(utcMs).slice(11, 16)}${NO_BREAK}UTC`,
    date(utcMs) {
      const clock = wallClock(utcMs);
      return clock ? writeDate(clock) : UNKNOWN;
    },
    dayAndMonth: (utcMs) => writeDay(new Date(wallMs(utcMs))),
    utcOffset(utcMs) {
      const offset = offsetMin(utcMs);
      if (offset === 0) return 'UTC';
      const size = Math.abs(offset);
      const minutes = size % 60 === 0 ? '' : `:${padded(size % 60, 2)}`;
      return `UTC${offset > 0 ? '+' : MINUS}${Math.floor(size / 60)}${minutes}`;
    },
    duration,
    stopwatch(elapsedMs) {
      const whole = (stepMs: number): number => Math.floor(Math.max(0, elapsedMs) / stepMs);
      const clock = `${padded(whole(MINUTE_MS) % 60, 2)}:${padded(whole(SECOND_MS) % 60, 2)}`;
      return elapsedMs < HOUR_MS ? clock : `${whole(HOUR_MS)}:${clock}`;
    },
    age: (ageMs) => (isKnown(ageMs) ? t('units.ago', { duration: duration(ageMs).text }) : UNKNOWN),
  };
}
