import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import type { Plan } from '../../lib/plan/plan';
import { sketchPlan } from '../../map/sketch';
import type { MenuItem } from '../../ui';
import { usePdfExport } from '../files/usePdfExport';

/** The action that exports the shown plan as a PDF, for a menu or a button. */
export function usePlanExport(name: string, plan: Plan): MenuItem {
  const { pdfExport, coast } = useServices();
  const wording = useWording();
  return usePdfExport(wording.t('plan.export'), async () =>
    pdfExport.plan({ name, plan, sketch: await sketchPlan(plan, wording, coast) }),
  );
}
