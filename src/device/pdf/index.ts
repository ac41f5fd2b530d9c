import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';

import type { Pdf } from '../../lib/ports';
import { createFontReader } from './fontReader';

/** Runs jsPDF's code on first use. A browser would need the network for `import()`. */
function loadRenderer(): typeof import('./render') {
  /* eslint-disable @typescript-eslint/no-require-imports */
  require('./latin1Decoder');
  return require('./render');
  /* eslint-enable @typescript-eslint/no-require-imports */
}

export function createPdf(): Pdf {
  const readNormal = createFontReader(Inter_500Medium);
  const readBold = createFontReader(Inter_700Bold);
  return {
    async render(printout) {
      const [normal, bold] = await Promise.all([readNormal(), readBold()]);
      return loadRenderer().renderPdf(printout, { normal, bold });
    },
  };
}
