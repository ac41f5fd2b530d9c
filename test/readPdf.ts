// The reader looks at this as it loads, so it is imported later.
process.env.PDF2JSON_DISABLE_LOGS = '1';

/** The reader measures in steps of 16 points. */
const MM_PER_STEP = (16 * 25.4) / 72;

/** Each page's size, and its text on one line with plain spaces. */
export async function readPdf(bytes) {
  const { default: PDFParser } = await import('pdf2json');
  const parser = new PDFParser();
  const { Pages } = await new Promise((resolve, reject) => {
    parser.on('pdfParser_dataReady', resolve);
    parser.on('pdfParser_dataError', reject);
    // A copy, as the reader takes the whole memory behind a buffer.
    parser.parseBuffer(Buffer.from(new Uint8Array(bytes).buffer));
  });
  return Pages.map(({ Width, Height, Texts }) => ({
    sizeMm: [Width, Height].map((steps) => Math.round(steps * MM_PER_STEP)),
    text: Texts.map(({ R }) => R[0].T)
      .join(' ')
      .replace(/\s+/g, ' '),
  }));
}
