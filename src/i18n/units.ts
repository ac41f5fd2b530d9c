import { METRES_PER_FOOT, METRES_PER_NM } from '../lib/measures';
import type { Units } from '../lib/settings';

/** Stored in knots, nautical miles, metres, litres, litres an hour and minutes. */
export type Measure = 'speed' | 'distance' | 'length' | 'volume' | 'fuelRate' | 'minutes';

const KM_PER_NM = METRES_PER_NM / 1000;
const LITRES_PER_US_GALLON = 3.785411784;

/** How many of each make one stored unit, and how people type it after a figure. */
export const UNITS = {
  knots: { perStored: 1, typed: /^(kn|kts?|knots?|knoten|nudos?|n[oó]s?|nds?|n(oe|œ)uds?)$/i },
  kilometresPerHour: { perStored: KM_PER_NM, typed: /^(km\/?h|kph)$/i },
  // A small "m" is metres.
  nauticalMiles: {
    perStored: 1,
    typed:
      /^([NnSs][Mm]|[Mm][Nn]|M|nmi|[Nn]auticalmiles?|[Ss]eemeilen?|[Mm]il[lh]as?(n[aá]uticas?)?|[Mm]illes?(marins?|nautiques?)?|[Nn]autiques?)$/,
  },
  kilometres: { perStored: KM_PER_NM, typed: /^(km|(k|qu)il[oó]m[eè]t(re|er|ro)s?)$/i },
  metres: { perStored: 1, typed: /^(m|m[eè]t(re|er|ro)s?)$/i },
  feet: { perStored: 1 / METRES_PER_FOOT, typed: /^(ft|feet|foot|fu(ß|ss)|pied?s?|p[eé]s?)$/i },
  litres: { perStored: 1, typed: /^(l|ltr?s?|lit(re|er|ro)s?)$/i },
  gallons: {
    perStored: 1 / LITRES_PER_US_GALLON,
    typed: /^(us-?)?(gals?|gallon(s|en?)?|gal[oó]n(es)?|gal[aã]o|gal[oõ]es)$/i,
  },
  litresPerHour: {
    perStored: 1,
    typed:
      /^((l|ltr?s?|lit(re|er|ro)s?)(\/|per|pro|por|par)(hr?|hour|std|stunde|hora|heure)|lph)$/i,
  },
  gallonsPerHour: { perStored: 1 / LITRES_PER_US_GALLON, typed: /^(gal\/hr?|gph)$/i },
  minutes: { perStored: 1, typed: /^(mins?|mn|minut(e|es|en|o|os))$/i },
};

export type ShownUnits = Record<Measure, keyof typeof UNITS>;

export function shownUnits({ distance, length, volume }: Units): ShownUnits {
  return {
    speed: distance === 'nautical' ? 'knots' : 'kilometresPerHour',
    distance: distance === 'nautical' ? 'nauticalMiles' : 'kilometres',
    length,
    volume,
    fuelRate: `${volume}PerHour`,
    minutes: 'minutes',
  };
}
