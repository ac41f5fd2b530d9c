import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';

import { createLatePart } from '../../lib/latePart';
import type { Pdf } from '../../lib/ports';
import { createFontReader } from './fontReader';

export function createPdf(): Pdf {
  const readNormal = createFontReader(Inter_500Medium);
  const readBold = createFontReader(Inter_700Bold);
  const renderer = createLatePart(() => import('./loadRenderer'));
  return {
    async render(printout) {
      const [{ loadRenderer }, normal, bold] = await Promise.all([
        renderer.load(),
        readNormal(),
        readBold(),
      ]);
      return loadRenderer().renderPdf(printout, { normal, bold });
    },
  };
}
