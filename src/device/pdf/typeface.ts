import type { jsPDF } from 'jspdf';

/** TrueType files in base 64. A PDF's built-in fonts stop at western European letters. */
export type FontFiles = { normal: string; bold: string };

export const FONT = 'Inter';

const MISSING_GLYPH = '□';
/** Controls, soft hyphens, joiners, direction marks and emoji variants. */
const INVISIBLE = /[\0-\x08\x0e-\x1f\x7f-\x9f\xad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufe0f]/g;

export function embedFonts(doc: jsPDF, files: FontFiles): void {
  for (const [style, file] of Object.entries(files)) {
    doc.addFileToVFS(`${FONT}-${style}.ttf`, file);
    doc.addFont(`${FONT}-${style}.ttf`, FONT, style);
  }
  doc.setFont(FONT, 'normal');
}

/** jsPDF silently drops a character that the font lacks, and after a tab the rest of the line. */
export function printable(doc: jsPDF, text: string): string {
  const { metadata } = doc.getFont();
  return text
    .normalize('NFC')
    .replace(INVISIBLE, '')
    .replace(/\r\n?/g, '\n')
    .replace(/[^\S\n\u00a0]/g, ' ')
    .replace(/[^\n -~]/gu, (character) =>
      metadata.characterToGlyph(character.codePointAt(0)) ? character : MISSING_GLYPH,
    );
}
