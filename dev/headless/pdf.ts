import { readFileSync } from 'node:fs';

import { renderPdf } from '../../src/device/pdf/render';
import type { Pdf } from '../../src/lib/ports';

function readInter(weight: string): string {
  return readFileSync(
    require.resolve(`@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`),
    'base64',
  );
}

/** The app's own renderer, with the fonts read from disk. */
export const nodePdf: Pdf = {
  render: (printout) =>
    renderPdf(printout, { normal: readInter('500Medium'), bold: readInter('700Bold') }),
};
