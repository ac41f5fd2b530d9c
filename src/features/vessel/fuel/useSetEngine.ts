import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../hooks/useWording';
import { useToast } from '../../../ui';

/** Sets the engine switch, and says so if a motor boat's speed overrules it. */
export function useSetEngine(): (on: boolean) => void {
  const { t } = useWording();
  const { fuel } = useServices();
  const toast = useToast();
  return (on) => {
    fuel.setEngine(on);
    const overruled = !on && fuel.state.getState().engineRunning;
    if (overruled) toast({ text: t('vessel.engine.makingWay'), atTop: true });
  };
}
