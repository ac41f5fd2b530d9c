import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import { safeFileName } from '../../lib/fileName';
import type { SharedFile } from '../../lib/ports';
import { useToast } from '../../ui';

/** The name is any text, such as a trip's, and has no extension. */
type Export = SharedFile & { extension: string };

/** Gives the function that shares or downloads a file. It shows a failure, and never rejects. */
export function useShareFile(): (file: Export) => Promise<void> {
  const { share } = useServices();
  const { t } = useWording();
  const toast = useToast();
  return ({ name, extension, ...file }) =>
    share
      .file({ ...file, name: safeFileName(name, extension) })
      .catch(() => toast({ text: t('share.fileFailed') }));
}
