import { DAY_MIN, END_OF_DAY, HOUR_MIN, toHHMM } from '../../lib/timeOfDay';
import { refuse, tidy, type Parsed } from './typed';

export type ParsedTimeOfDay = Parsed<string, 'required' | 'notATime'>;

/** Minutes need both digits, since "8.5" could be 08:05, 08:30 or 08:50. */
const TIME = /^(\d{1,2}?)(?: ?[:.,h]? ?([0-5]\d))? ?(?:h|hrs|uhr|([ap])\.? ?m\.?)?$/;
const HALF_DAY_HOURS = 12;

/** Reads "8", "800", "8.30", "8h30", "8 pm" and the like as "HH:MM". "24:00" stays as it is. */
export function parseTimeOfDay(text: string): ParsedTimeOfDay {
  const typed = tidy(text).toLowerCase();
  if (typed === '') return refuse('required');
  const match = TIME.exec(typed);
  if (!match) return refuse('notATime');

  const [, typedHours, minutes = '0', half] = match;
  let hours = Number(typedHours);
  if (half) {
    if (hours < 1 || hours > HALF_DAY_HOURS) return refuse('notATime');
    hours = (hours % HALF_DAY_HOURS) + (half === 'p' ? HALF_DAY_HOURS : 0);
  }
  const minute = hours * HOUR_MIN + Number(minutes);
  if (minute > DAY_MIN) return refuse('notATime');
  return { ok: true, value: minute === DAY_MIN ? END_OF_DAY : toHHMM(minute) };
}
