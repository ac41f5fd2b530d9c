import type { Station } from '@neaps/tide-database';

import { SPELLINGS } from './spellings';

/** Gauges that the database puts 7 NM or more from their harbour, some in the wrong hemisphere. */
const POSITIONS: Record<string, [latitude: number, longitude: number] | undefined> = {
  'ticon/boat_cove-rbct-nzl-ttw': [-29.283, -177.9],
  'ticon/castletownbere-835-irl-uhslc_fd': [51.65, -9.903],
  'ticon/fishing_rock-rfrt-nzl-ttw': [-29.25, -177.9],
  'ticon/mossel_bay-185-zaf-uhslc_fd': [-34.183, 22.133],
  'ticon/nouakchott-806-mrt-uhslc_fd': [17.99, -16.037],
  'ticon/owenga-chit-nzl-ttw': [-44.024, -176.368],
  'ticon/port_sonara-816-cmr-uhslc_fd': [4.007, 9.127],
  'ticon/salina_cruz-394-mex-unam_hist': [16.16, -95.203],
  'ticon/sciacca-sci-ita-ispra': [37.505, 13.076],
  'ticon/tubuai-113-fra-refmar': [-23.342, -149.476],
};

const letters = (text: string): string =>
  text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '');

/**
 * A TICON id begins with the gauge's name, as in `ticon/port_isaac-pti-gbr-cco`. It is the better
 * witness where the listed name is neither that nor the nearest town's.
 */
function rightName({ id, name, locality }: Station): string {
  const inId = /^ticon\/([^-]+)/.exec(id)?.[1];
  if (!inId) return name;
  const [own, listed] = [inId, name].map(letters);
  const isMixedUp = !own.includes(listed) && !listed.includes(own) && name !== locality;
  if (!isMixedUp || /\d/.test(inId)) return SPELLINGS[name] ?? name;
  return inId.replaceAll('_', ' ').replace(/\b\w/g, (first) => first.toUpperCase());
}

/** The station with its right name and position. Its id stays, since gates are stored with it. */
export function corrected(station: Station): Station {
  const name = rightName(station);
  const position = POSITIONS[station.id];
  if (name === station.name && !position) return station;
  const [latitude, longitude] = position ?? [station.latitude, station.longitude];
  return { ...station, name, aliases: [], latitude, longitude };
}
