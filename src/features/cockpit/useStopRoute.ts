import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import { useToast } from '../../ui';

export function useStopRoute(): () => void {
  const { t } = useWording();
  const { helm } = useServices();
  const toast = useToast();
  return () => {
    helm.stop();
    toast({ text: t('cockpit.passage.stopped'), atTop: true, onUndo: helm.undoStop });
  };
}
