import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import { useToast } from '../../ui';
import { useLogManoeuvre } from './useLogManoeuvre';

/** Ends the track, and offers to stop an engine that is still on. */
export function useEndTrack(): () => void {
  const { t } = useWording();
  const { recorder, fuel } = useServices();
  const toast = useToast();
  const log = useLogManoeuvre('cockpit');
  return () => {
    recorder.stop();
    const stopEngine = { label: t('logbook.manoeuvre.engineOff'), onPress: () => log('engineOff') };
    const offer = fuel.state.getState().engineSwitch ? stopEngine : undefined;
    toast({ text: t('cockpit.track.ended'), offer, atTop: true });
  };
}
