import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../hooks/useWording';
import type { Library } from '../../../services/library/library';
import { useToast } from '../../../ui';

/** Saves a reversed or joined route, and offers to undo that. */
export function useAddBeside(): (...made: Parameters<Library['addBeside']>) => void {
  const { library, routes } = useServices();
  const { t } = useWording();
  const toast = useToast();
  return (original, made) => {
    const { id, name } = library.addBeside(original, made);
    toast({ text: t('library.added', { name }), onUndo: () => routes.remove(id) });
  };
}
