import { jsPDF } from 'jspdf';
import {
  autoTable,
  type CellDef,
  type HookData,
  type Styles,
  type UserOptions,
} from 'jspdf-autotable';

import { SKETCH_MM, type PrintedFact, type PrintedTable, type Printout } from '../../lib/printout';
import { BLOCK_GAP_MM, FOOTER_MM, LINE_HEIGHT, MARGIN, STYLES } from './look';
import { drawSketch } from './sketch';
import { embedFonts, printable, type FontFiles } from './typeface';

const PAGE_NUMBER_MM = 36;

function cell(doc: jsPDF, text: string, styles: Partial<Styles>, colSpan = 1): CellDef {
  return { content: printable(doc, text), styles, colSpan };
}

function keepHeadWithFirstRow(doc: jsPDF, { cursor, table }: HookData): void {
  if (!cursor || cursor.y === MARGIN.top || table.head.length === 0) return;
  const neededMm = [...table.head, ...table.body.slice(0, 1)].reduce(
    (sum, row) => sum + row.height,
    0,
  );
  if (cursor.y + neededMm <= doc.internal.pageSize.getHeight() - table.settings.margin.bottom)
    return;
  doc.addPage();
  cursor.y = MARGIN.top;
}

/** All text is set as tables, which wrap it and break the pages. Gives the top of the next block. */
function place(doc: jsPDF, topMm: number, block: UserOptions): number {
  let bottomMm = topMm;
  autoTable(doc, {
    theme: 'plain',
    styles: STYLES.base,
    margin: MARGIN,
    startY: topMm,
    rowPageBreak: 'avoid',
    willDrawPage: (page) => keepHeadWithFirstRow(doc, page),
    didDrawPage({ cursor }) {
      if (cursor) bottomMm = cursor.y;
    },
    ...block,
  });
  return bottomMm + BLOCK_GAP_MM;
}

function factsBlock(doc: jsPDF, facts: PrintedFact[][], widthMm: number): UserOptions {
  const columns = Math.max(1, ...facts.map((row) => row.length));
  const line = (row: PrintedFact[], part: keyof PrintedFact, styles: Partial<Styles>): CellDef[] =>
    row.map((fact, index) =>
      cell(doc, fact[part], styles, index === row.length - 1 ? columns - index : 1),
    );
  return {
    columnStyles: columnWidths(Array(columns).fill(1), widthMm),
    tableWidth: 'wrap',
    body: facts.flatMap((row) => [
      line(row, 'label', STYLES.factLabel),
      line(row, 'value', STYLES.factValue),
    ]),
  };
}

/** Gives the top of the next block. */
function placeHeading(
  doc: jsPDF,
  { kind, title, facts, sketch }: Printout,
  widthMm: number,
): number {
  const body = [[cell(doc, kind, STYLES.kind)], [cell(doc, title, STYLES.title)]];
  const topMm = place(doc, MARGIN.top, { body });
  const factsMm = sketch ? widthMm - SKETCH_MM.width - BLOCK_GAP_MM : widthMm;
  const belowFactsMm = place(doc, topMm - BLOCK_GAP_MM, factsBlock(doc, facts, factsMm));
  if (!sketch) return belowFactsMm;
  drawSketch(doc, sketch, { x: MARGIN.left + widthMm - SKETCH_MM.width, y: topMm });
  return Math.max(belowFactsMm, topMm + SKETCH_MM.height + BLOCK_GAP_MM);
}

function tableBlock(
  doc: jsPDF,
  { caption, columns, rows }: PrintedTable,
  widthMm: number,
): UserOptions {
  const shares = columns.map(({ share }) => share);
  return {
    columnStyles: columnWidths(shares, widthMm),
    bodyStyles: STYLES.row,
    head: [
      [cell(doc, caption, STYLES.caption, columns.length)],
      columns.map(({ head, align }) => cell(doc, head, { ...STYLES.head, halign: align })),
    ],
    body: rows.flatMap(({ cells, strong, remark }) => {
      const line = cells.map((text, index) =>
        cell(doc, text, {
          halign: columns[index].align,
          fontStyle: strong ? 'bold' : 'normal',
          ...(remark && index > 0 && STYLES.remarked),
        }),
      );
      if (!remark) return [line];
      // A cell that spans both rows keeps them on one page.
      line[0].rowSpan = 2;
      return [line, [cell(doc, remark, STYLES.remark, columns.length - 1)]];
    }),
  };
}

function notesBlock(doc: jsPDF, notes: string[]): UserOptions {
  return { body: notes.map((note) => [cell(doc, note, STYLES.note)]) };
}

/** Measured on a sheet of its own, which is thrown away. */
function heightOf(doc: jsPDF, block: UserOptions): number {
  doc.addPage();
  const heightMm = place(doc, MARGIN.top, block) - MARGIN.top;
  doc.deletePage(doc.getNumberOfPages());
  return heightMm;
}

function columnWidths(shares: number[], widthMm: number): UserOptions['columnStyles'] {
  const total = shares.reduce((sum, share) => sum + share, 0);
  return Object.fromEntries(
    shares.map((share, index) => [index, { cellWidth: (widthMm * share) / total }]),
  );
}

function numberPages(doc: jsPDF, name: string, pageNumber: Printout['pageNumber']): void {
  const pages = doc.getNumberOfPages();
  for (let page = 1; page <= pages; page++) {
    doc.setPage(page);
    place(doc, doc.internal.pageSize.getHeight() - FOOTER_MM, {
      margin: { ...MARGIN, bottom: 0 },
      bodyStyles: STYLES.note,
      body: [
        [
          cell(doc, name, { overflow: 'ellipsize' }),
          cell(doc, pageNumber(page, pages), { halign: 'right', cellWidth: PAGE_NUMBER_MM }),
        ],
      ],
    });
  }
}

export async function renderPdf(printout: Printout, fonts: FontFiles): Promise<Uint8Array> {
  // Not compressed: jsPDF does that in one piece, which would hold up an alarm for seconds.
  const doc = new jsPDF({ format: 'a4', unit: 'mm', putOnlyUsedFonts: true });
  const widthMm = doc.internal.pageSize.getWidth() - MARGIN.left - MARGIN.right;
  const name = `${printout.kind} · ${printout.title}`;
  embedFonts(doc, fonts);
  doc.setLineHeightFactor(LINE_HEIGHT);
  doc.setLanguage(printout.language);
  doc.setDocumentProperties({ title: name });

  const notes = notesBlock(doc, printout.notes);
  // The last table leaves room for the notes, so that they never stand alone on a page.
  const lastMargin = { ...MARGIN, bottom: MARGIN.bottom + heightOf(doc, notes) };
  let topMm = placeHeading(doc, printout, widthMm);
  for (const each of printout.tables) {
    // Fixes and alarms share this thread, and must not wait for a long document.
    await new Promise((resolve) => setTimeout(resolve));
    const margin = each === printout.tables.at(-1) ? lastMargin : MARGIN;
    topMm = place(doc, topMm, { ...tableBlock(doc, each, widthMm), margin });
  }
  place(doc, topMm, notes);
  numberPages(doc, name, printout.pageNumber);
  return new Uint8Array(doc.output('arraybuffer'));
}
