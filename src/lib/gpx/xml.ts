import { SaxesParser } from 'saxes';

import type { Steps } from '../steps';
import { GpxRefused, MAX_NESTING, type Refusal } from './refusal';
import { textChunks } from './text';

/** An ampersand that starts no reference, or the filler that memory cards leave after a file. */
const SUSPECT = /&(?!#?\w+;)|[\0\x1a]+/g;
const SPACE_BEFORE_DECLARATION = /^(\s+)(<\?xml[^>]*>)/;

export type XmlVisitor = {
  /** The name comes without its prefix. */
  open(name: string, attributes: Record<string, string>, line: number): void;
  /** `text` is what the element held after its last child. */
  close(text: string): void;
};

type XmlReader = { write(chunk: string): void; end(): void };

function createXmlReader(visitor: XmlVisitor): XmlReader {
  // Namespaces stay unchecked, since plotters use prefixes that they never declare.
  const parser = new SaxesParser();
  let depth = 0;
  let text = '';
  let sawRoot = false;
  let ended = false;
  // After a bare "&" the parser reports nothing until it fails, at the next ";" or at the end.
  let ampersandLine: number | null = null;

  function fault(): Refusal {
    if (ampersandLine !== null) return { reason: 'bareAmpersand', line: ampersandLine };
    return { reason: ended ? 'cutOff' : 'invalidXml', line: parser.line };
  }

  function addText(more: string): void {
    ampersandLine = null;
    text += more;
  }

  parser.on('opentag', ({ name, attributes }) => {
    if (++depth > MAX_NESTING) throw new GpxRefused({ reason: 'tooDeep', limit: MAX_NESTING });
    sawRoot = true;
    ampersandLine = null;
    text = '';
    visitor.open(name.slice(name.indexOf(':') + 1), attributes, parser.line);
  });
  parser.on('closetag', () => {
    depth--;
    visitor.close(text);
    text = '';
  });
  parser.on('text', addText);
  parser.on('cdata', addText);
  parser.on('comment', () => addText(''));
  parser.on('error', () => {
    throw new GpxRefused(fault());
  });

  return {
    write(chunk) {
      let from = 0;
      for (const { 0: found, index } of chunk.matchAll(SUSPECT)) {
        const until = found === '&' ? index + 1 : index;
        parser.write(chunk.slice(from, until));
        from = until;
        if (found === '&') ampersandLine ??= parser.line;
        else if (sawRoot && depth === 0) from += found.length;
      }
      parser.write(chunk.slice(from));
    },
    end() {
      ended = true;
      parser.close();
    },
  };
}

/** Moves blank lines behind the declaration, where XML allows them and they still count. */
function opening(chunk: string): string {
  const first = chunk.trimStart().at(0);
  if (first !== '<') throw new GpxRefused({ reason: first ? 'notGpx' : 'empty' });
  return chunk.replace(SPACE_BEFORE_DECLARATION, '$2$1');
}

/** Goes through a file's elements without ever holding its whole text. Throws `GpxRefused`. */
export function* visitXml(bytes: Uint8Array, visitor: XmlVisitor): Steps<void> {
  const reader = createXmlReader(visitor);
  for (const { text, start } of textChunks(bytes)) {
    if (start > 0) yield start / bytes.length;
    reader.write(start > 0 ? text : opening(text));
  }
  reader.end();
}
