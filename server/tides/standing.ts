import type { Station } from '@neaps/tide-database';

/** Gauges this close measure one tide, and the national one counts from the chart's datum. */
const SAME_HARBOUR_NM = 3;
/** A river, marsh or canal may have little of the tide that runs just outside it. */
const INLAND_NM = 10;

const UNITED_STATES = ['US', 'PR', 'VI', 'GU', 'MP', 'AS', 'UM'];

/** Each national network with its own countries. Abroad, NOAA's figures are old or borrowed. */
const NATIONAL: Record<string, string[] | undefined> = {
  bodc: ['GB'],
  bom: ['AU'],
  dmi: ['DK'],
  fmi: ['FI'],
  ieo: ['ES'],
  ispra: ['IT'],
  jodc_giaj: ['JP'],
  jodc_jcg: ['JP'],
  jodc_jma: ['JP'],
  jodc_pahb: ['JP'],
  kartverket: ['NO', 'SJ'],
  meds: ['CA'],
  mi_c: ['IE'],
  noaa: UNITED_STATES,
  refmar: ['FR'],
  rws: ['NL'],
  smhi: ['SE'],
  ttw: ['NZ'],
  unam: ['MX'],
  wsv: ['DE'],
};

const INLAND_NETWORKS = ['cdwr', 'cm', 'crms', 'hct', 'mi_r', 'ncdem', 'nwfwmd', 'sfwmd', 'usgs'];

/** National gauges behind a lock or sill, beside a harbour with the full tide. */
const SHUT_IN = [
  'ticon/esquimalt_lagoon_bc-7107-can-meds',
  'ticon/gorge_at_tillicum_bc-7123-can-meds',
  'ticon/indiantown-75-can-meds',
  'ticon/nokbrunsbttel-5970091-deu-wsv',
  'ticon/nordfeldoberwasser-9520040-deu-wsv',
];

/** TICON gathers many networks, and ends each id with the one that it came from. */
function networkOf(id: string): string {
  return id.startsWith('ticon/') ? id.slice(id.lastIndexOf('-') + 1) : id.split('/')[0];
}

function isNational({ id, country_code: country }: Station): boolean {
  return NATIONAL[networkOf(id)]?.includes(country) ?? false;
}

/** By how much a station must be nearer than the others around it to be chosen. */
export function handicapNm(
  station: Station,
  around: readonly Station[],
  apartNm: (a: Station, b: Station) => number,
): number {
  const { id } = station;
  if (INLAND_NETWORKS.includes(networkOf(id)) || SHUT_IN.includes(id)) return INLAND_NM;
  if (isNational(station)) return 0;
  const isDoubled = around.some(
    (other) => isNational(other) && apartNm(station, other) < SAME_HARBOUR_NM,
  );
  return isDoubled ? SAME_HARBOUR_NM : 0;
}
