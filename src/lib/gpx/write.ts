import type { Gate, Mark, Route, TrackPoint, Waypoint } from '../../../contract/records';
import { isoTime } from '../measures';
import { inOneSegment } from '../track/sampling';
import { symOf } from './symbols';

export const GPX_MEDIA_TYPE = 'application/gpx+xml';

const NAMESPACES = 'xmlns="http://www.topografix.com/GPX/1/1" xmlns:alidade="urn:alidade:gpx"';
/** XML cannot carry these even as references: most controls, and halves of surrogate pairs. */
const ILLEGAL = /[^\t\n\r\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;
/** Smaller numbers are written with an exponent, which GPX does not allow. */
const LEAST_PLAIN_DEG = 1e-6;

function textElement(tag: string, text?: string | null): string {
  if (!text) return '';
  const escaped = text
    .replace(ILLEGAL, '')
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/>/g, '&gt;')
    .replace(/\r/g, '&#13;');
  return `<${tag}>${escaped}</${tag}>`;
}

function pointElement(tag: string, lat: number, lon: number, content: string): string {
  const plain = (deg: number): number => (Math.abs(deg) < LEAST_PLAIN_DEG ? 0 : deg);
  // GPX knows the antimeridian only as −180.
  return `<${tag} lat="${plain(lat)}" lon="${lon === 180 ? -180 : plain(lon)}">${content}</${tag}>\n`;
}

export function markElement(mark: Mark): string {
  const fields = { name: mark.name, desc: mark.note, sym: symOf(mark), type: mark.kind };
  const content = Object.entries(fields).map(([tag, text]) => textElement(tag, text));
  return pointElement('wpt', mark.lat, mark.lon, content.join('')).trimEnd();
}

function gateElement({ reference, hoursBefore, hoursAfter, reversed, stationId }: Gate): string {
  const hours = `reference="${reference}" before="${hoursBefore}" after="${hoursAfter}"`;
  const station = textElement('alidade:station', stationId);
  return `<alidade:gate ${hours}${reversed ? ' reversed="true"' : ''}>${station}</alidade:gate>`;
}

function waypointElement({ lat, lon, name, note, gate, stopHours, speedKn }: Waypoint): string {
  const own = [
    gate ? gateElement(gate) : '',
    stopHours === undefined ? '' : `<alidade:stop hours="${stopHours}"/>`,
    speedKn === undefined ? '' : `<alidade:leg kn="${speedKn}"/>`,
  ].join('');
  const texts = textElement('name', name) + textElement('desc', note);
  return pointElement('rtept', lat, lon, own ? `${texts}<extensions>${own}</extensions>` : texts);
}

/** What GPX has no word for travels in extensions that other programs pass over. */
export function routeElement({ name, waypoints, plannedSpeedKn }: Route, folder?: string): string {
  // It is written without a speed too: it tells an import that nothing was left out.
  const plan = `<alidade:plan kn="${plannedSpeedKn ?? ''}"/>`;
  const extensions = `<extensions>${textElement('alidade:folder', folder)}${plan}</extensions>`;
  const points = waypoints.map(waypointElement).join('');
  return `<rte>\n${textElement('name', name)}\n${extensions}\n${points}</rte>`;
}

/** With speeds and courses, a file of more track points would be too large to import again. */
export const MAX_POINTS_WITH_MOTION = 300_000;

function motionExtension([, , , sogKn, cogDeg]: TrackPoint): string {
  if (sogKn === null && cogDeg === null) return '';
  return `<extensions><alidade:motion kn="${sogKn ?? ''}" deg="${cogDeg ?? ''}"/></extensions>`;
}

/** Takes a track part by part, so that a long one holds nothing else up. */
export type TrackElement = { add(points: readonly TrackPoint[]): void; text(): string };

export function trackElement(name: string, withMotion: boolean): TrackElement {
  const parts: string[] = [];
  let last: TrackPoint | null = null;

  function write(point: TrackPoint): string {
    const [t, lat, lon] = point;
    const time = t === null ? '' : `<time>${isoTime(t)}</time>`;
    const element = pointElement(
      'trkpt',
      lat,
      lon,
      withMotion ? time + motionExtension(point) : time,
    );
    const breaks = last !== null && !inOneSegment(last, point);
    last = point;
    return breaks ? `</trkseg>\n<trkseg>\n${element}` : element;
  }

  return {
    add: (points) => void parts.push(points.map(write).join('')),
    text() {
      const segments = last ? `<trkseg>\n${parts.join('')}</trkseg>\n` : '';
      return `<trk>\n${textElement('name', name)}\n${segments}</trk>`;
    },
  };
}

/** A GPX 1.1 file. The format wants marks first, then routes, then tracks. */
export function gpxFile(elements: readonly string[]): string {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    `<gpx version="1.1" creator="Alidade" ${NAMESPACES}>`,
    ...elements,
    '</gpx>\n',
  ].join('\n');
}
