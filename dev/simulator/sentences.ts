import type { LatLon } from '../../contract/records';
import { isoTime } from '../../src/lib/measures';
import { type AisBroadcast, aisPayload } from './aisPayload';

/** What fits into the 82 characters of a sentence. */
const FRAGMENT_CHARACTERS = 60;

export type GpsReport = LatLon & {
  /** UTC milliseconds. */
  t?: number;
  sogKn?: number | null;
  cogDeg?: number | null;
  hdop?: number;
  /** False for a receiver that has lost its satellites. */
  valid?: boolean;
};

/** Adds the checksum and the line end to a body such as "$GPVTG,90,T,,M,6,N,,K". */
export function sentence(body: string): string {
  const checksum = [...body.slice(1)].reduce((sum, character) => sum ^ character.charCodeAt(0), 0);
  return `${body}*${checksum.toString(16).toUpperCase().padStart(2, '0')}\r\n`;
}

function angleFields(deg: number, degreeDigits: number, hemispheres: string): string {
  // Rounded first, so that 59.999999′ carries into the degrees.
  const minutes = Math.round(Math.abs(deg) * 60e5) / 1e5;
  const whole = String(Math.floor(minutes / 60)).padStart(degreeDigits, '0');
  return `${whole}${(minutes % 60).toFixed(5).padStart(8, '0')},${hemispheres[deg < 0 ? 1 : 0]}`;
}

function positionFields({ lat, lon }: LatLon): string {
  return `${angleFields(lat, 2, 'NS')},${angleFields(lon, 3, 'EW')}`;
}

function timeField(t: number): string {
  return isoTime(t).slice(11, 22).replaceAll(':', '');
}

export function rmc(report: GpsReport): string {
  const { t = 0, sogKn, cogDeg, valid = true } = report;
  const motion = `${sogKn?.toFixed(2) ?? ''},${cogDeg?.toFixed(1) ?? ''}`;
  const date = isoTime(t).slice(2, 10).split('-').reverse().join('');
  const [status, mode] = valid ? 'AA' : 'VN';
  return sentence(
    `$GPRMC,${timeField(t)},${status},${positionFields(report)},${motion},${date},,,${mode}`,
  );
}

export function gga(report: GpsReport): string {
  const { t = 0, hdop = 0.8, valid = true } = report;
  const quality = valid ? `1,09,${hdop.toFixed(1)}` : '0,00,';
  return sentence(`$GPGGA,${timeField(t)},${positionFields(report)},${quality},2.0,M,47.0,M,,`);
}

export function dpt(depthM: number, offsetM: number): string {
  return sentence(`$SDDPT,${depthM.toFixed(1)},${offsetM.toFixed(1)},`);
}

function aisSentences(head: string, message: AisBroadcast): string {
  const { payload, fillBits } = aisPayload(message);
  const count = Math.ceil(payload.length / FRAGMENT_CHARACTERS);
  const sequence = count > 1 ? message.mmsi.slice(-1) : '';
  return Array.from({ length: count }, (_, i) => {
    const fragment = payload.slice(i * FRAGMENT_CHARACTERS, (i + 1) * FRAGMENT_CHARACTERS);
    return sentence(
      `${head},${count},${i + 1},${sequence},A,${fragment},${i + 1 === count ? fillBits : 0}`,
    );
  }).join('');
}

/** Another station's message: one line, or two for type 5. */
export function aivdm(message: AisBroadcast): string {
  return aisSentences('!AIVDM', message);
}

/** The boat's own transponder. */
export function aivdo(message: AisBroadcast): string {
  return aisSentences('!AIVDO', message);
}
