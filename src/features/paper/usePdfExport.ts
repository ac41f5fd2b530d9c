import { useState } from 'react';

import { useWording } from '../../hooks/useWording';
import type { NamedPdf } from '../../services/paper';
import { useToast } from '../../ui';
import { useShareFile } from '../share/useShareFile';

type PdfExport = { busy: boolean; exportPdf: (make: () => Promise<NamedPdf>) => Promise<void> };

/** Makes a PDF and shares or downloads it, saying that it is under way and if it fails. */
export function usePdfExport(): PdfExport {
  const { t } = useWording();
  const toast = useToast();
  const shareFile = useShareFile();
  const [busy, setBusy] = useState(false);

  async function exportPdf(make: () => Promise<NamedPdf>): Promise<void> {
    setBusy(true);
    toast({ text: t('paper.making') });
    await make().then(
      (pdf) => shareFile({ ...pdf, extension: 'pdf', mediaType: 'application/pdf' }),
      () => toast({ text: t('paper.failed') }),
    );
    setBusy(false);
  }

  return { busy, exportPdf };
}
