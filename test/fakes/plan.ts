import { computePlan } from '../../src/lib/plan/plan';
import { computeLegs } from '../../src/lib/plan/legs';

export const planOf = (passage) => computePlan(computeLegs(passage), passage);
