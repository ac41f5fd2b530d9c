import { computePlan } from '../../src/lib/plan/plan';
import { reckon } from '../../src/lib/plan/reckoning';

export const planOf = (passage) => computePlan(reckon(passage), passage);
