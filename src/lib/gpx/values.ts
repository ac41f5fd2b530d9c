import {
  gateSchema,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  plannedSpeedSchema,
  stopHoursSchema,
  type Gate,
  type LatLon,
} from '../../../contract/records';
import { roundTo } from '../measures';
import { shortened } from '../names';

const TIME =
  /^((?:19|20)\d\d-\d\d-\d\d)[T ](\d\d:\d\d(?::\d\d(?:\.\d+)?)?) ?(?:Z|([+-]\d\d):?(\d\d)?)?$/;
const MOST_DECIMALS = 10;

function decimalOf(text = ''): number {
  const plain = text.replace(',', '.');
  const value = Number(plain);
  // Alone, the first takes "" for 0 and the second takes "50°46′" for 50.
  return value === parseFloat(plain) ? value : NaN;
}

export function positionOf(attributes: Record<string, string>): LatLon | null {
  const lat = decimalOf(attributes.lat);
  const east = decimalOf(attributes.lon);
  // Weather routers, and plotters in the Pacific, count on eastwards to 360.
  const lon = east > 180 && east <= 360 ? roundTo(east - 360, MOST_DECIMALS) : east;
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? { lat, lon } : null;
}

/** A speed or a course. */
export function magnitudeOf(text?: string): number | null {
  const value = decimalOf(text);
  return value >= 0 && Number.isFinite(value) ? value : null;
}

export function plannedSpeedOf(text?: string): number | undefined {
  return text ? plannedSpeedSchema.safeParse(decimalOf(text)).data : undefined;
}

export function stopHoursOf(text?: string): number | undefined {
  return text ? stopHoursSchema.safeParse(decimalOf(text)).data : undefined;
}

export function gateOf(attributes: Record<string, string>, station = ''): Gate | undefined {
  return gateSchema.safeParse({
    stationId: station.trim() || null,
    reference: attributes.reference,
    hoursBefore: decimalOf(attributes.before),
    hoursAfter: decimalOf(attributes.after),
    ...(attributes.reversed === 'true' && { reversed: true }),
  }).data;
}

/** A time without a zone is UTC. Plotters write the year 1, or the start of 1970, for "unknown". */
export function utcMsOf(text: string): number | null {
  const parts = TIME.exec(text.trim());
  if (!parts) return null;
  const zone = parts[3] ? `${parts[3]}:${parts[4] ?? '00'}` : 'Z';
  return Date.parse(`${parts[1]}T${parts[2]}${zone}`) || null;
}

export function noteOf(text: string): string {
  return shortened(text.trim(), MAX_NOTE_LENGTH);
}

/** A file's name, without its folder and its extension. */
export function titleOf(fileName: string): string {
  return nameOf(fileName.replace(/^.*\/|(\.(gpx|xml|txt))+$/gi, ''));
}

/** On one line. Empty where the file gives none. */
export function nameOf(text: string): string {
  const lines = noteOf(text).split(/[\t\n\r]\s*/);
  return shortened(lines.map((line) => line.trimEnd()).join(' '), MAX_NAME_LENGTH);
}
