import { useState } from 'react';

import { useWording } from '../../hooks/useWording';
import type { NamedPdf } from '../../services/files/pdfExport';
import { useToast, type MenuItem } from '../../ui';
import { useShareFile } from './useShareFile';

/** The action that makes and shares a PDF, saying that it is under way and if it fails. */
export function usePdfExport(label: string, make: () => Promise<NamedPdf>): MenuItem {
  const { t } = useWording();
  const toast = useToast();
  const shareFile = useShareFile();
  const [busy, setBusy] = useState(false);

  async function exportPdf(): Promise<void> {
    setBusy(true);
    toast({ text: t('paper.making') });
    await make().then(
      (pdf) => shareFile({ ...pdf, extension: 'pdf', mediaType: 'application/pdf' }),
      () => toast({ text: t('paper.failed') }),
    );
    setBusy(false);
  }

  return {
    label: busy ? t('paper.making') : label,
    icon: 'file-pdf-box',
    disabled: busy,
    onPress: exportPdf,
  };
}
