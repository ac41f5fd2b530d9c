import { SaxesParser } from 'saxes';

/** A track's name and segments, by a parser that throws on anything but well-formed XML. */
export function readGpx(xml: string) {
  const track = { name: '', segments: [] };
  const parser = new SaxesParser();
  let text = '';
  parser.on('text', (read) => (text = read));
  parser.on('opentag', ({ name, attributes }) => {
    if (name === 'trkseg') track.segments.push([]);
    if (name === 'trkpt') track.segments.at(-1).push({ ...attributes });
  });
  parser.on('closetag', ({ name }) => {
    if (name === 'name') track.name = text;
    if (name === 'time') track.segments.at(-1).at(-1).time = text;
  });
  parser.write(xml).close();
  return track;
}
