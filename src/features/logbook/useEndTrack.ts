import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import { useToast } from '../../ui';

export function useEndTrack(): () => void {
  const { t } = useWording();
  const { recorder } = useServices();
  const toast = useToast();
  return () => {
    recorder.stop();
    toast({ text: t('cockpit.track.ended'), atTop: true });
  };
}
