import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import type { Plan } from '../../lib/plan/plan';
import { sketchPlan } from '../../map/sketch';
import type { MenuItem } from '../../ui';
import { usePdfExport } from '../paper/usePdfExport';

/** The action that prints the very plan that is shown, for a menu or a button. */
export function usePlanExport(name: string, plan: Plan): MenuItem {
  const { paper } = useServices();
  const wording = useWording();
  const { busy, exportPdf } = usePdfExport();
  return {
    label: wording.t(busy ? 'paper.making' : 'plan.export'),
    icon: 'file-pdf-box',
    disabled: busy,
    onPress: () => exportPdf(() => paper.plan({ name, plan, sketch: sketchPlan(plan, wording) })),
  };
}
