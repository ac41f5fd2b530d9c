import type { LogEntry, Manoeuvre } from '../../../contract/records';
import { useLayout } from '../../hooks/useLayout';
import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import { isEngine } from '../../lib/log/engine';
import { useToast } from '../../ui';
import { useAnchorOffer } from '../safety/anchor/useAnchorOffer';

/** Logs a manoeuvre, says so and offers to undo it. Those of the engine also set its switch. */
export function useLogManoeuvre(where: 'logbook' | 'cockpit'): (manoeuvre: Manoeuvre) => void {
  const { t, format } = useWording();
  const { logbook, fuel } = useServices();
  const { split } = useLayout();
  const toast = useToast();
  const anchorOffer = useAnchorOffer();

  function log(manoeuvre: Manoeuvre): { entry: LogEntry | null; undo?: () => void } {
    if (isEngine(manoeuvre)) return fuel.setEngine(manoeuvre === 'engineOn');
    const event = { type: 'manoeuvre', manoeuvre } as const;
    const entry = manoeuvre === 'moored' ? logbook.addClosing(event) : logbook.add(event);
    return entry ? { entry, undo: () => logbook.undo(entry) } : { entry };
  }

  return (manoeuvre) => {
    const { entry, undo } = log(manoeuvre);
    const label = t(`logbook.manoeuvre.${manoeuvre}`);
    const overruled = manoeuvre === 'engineOff' && fuel.state.getState().engineRunning;
    const result = entry
      ? t('logbook.logged', { time: format.time(Date.parse(entry.t)), entry: label })
      : t('logbook.noTrip', { entry: label });
    toast({
      text: overruled ? `${result}\n${t('vessel.engine.makingWay')}` : result,
      onUndo: undo,
      offer: manoeuvre === 'anchor' ? anchorOffer : undefined,
      // At the foot it would cover the instruments, or a button on a small phone.
      atTop: where === 'cockpit' || !split,
    });
  };
}
