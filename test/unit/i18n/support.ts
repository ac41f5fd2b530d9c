import { createWording } from '../../../src/i18n/wording';
import { DEFAULT_SETTINGS } from '../../../src/lib/settings';

export const SEEDED = { seed: 1852, numRuns: 1000 };

export const METRIC_AND_US = { distance: 'metric', volume: 'gallons', length: 'feet' };

export const wordingFor = (tag, units = DEFAULT_SETTINGS.units) =>
  createWording({ language: null, preferred: [tag], units });

const REGIONS = 'en-GB en-US de-DE de-AT de-CH es-ES es-MX pt-PT pt-BR fr-FR fr-CA'.split(' ');

export const everyWording = () =>
  REGIONS.flatMap((tag) => [wordingFor(tag), wordingFor(tag, METRIC_AND_US)]);

/** Shows no-break spaces as "_", so that expectations can be read. */
export const visible = (text) => text.replaceAll('\u00a0', '_');
