import type { FuelSystem } from '../../../contract/records';
import { STEERAGE_KN } from '../fix';

/** Past twice the fastest point the curve says nothing useful, and the cube would run away. */
export function curveLimitKn({ displacement, planing }: FuelSystem): number {
  return 2 * (planing ?? displacement).speedKn;
}

/** Consumption before calibration. */
export function curveLph(system: FuelSystem, sogKn: number): number {
  const { displacement, planing } = system;
  const speedKn = Math.min(sogKn, curveLimitKn(system));
  if (!planing || speedKn <= displacement.speedKn) {
    return displacement.lph * (speedKn / displacement.speedKn) ** 3;
  }
  const share = (speedKn - displacement.speedKn) / (planing.speedKn - displacement.speedKn);
  return displacement.lph + share * (planing.lph - displacement.lph);
}

/** Calibrated litres for each mile, or null for a boat that is not getting anywhere. */
export function litresPerNm(
  system: FuelSystem,
  calibrationFactor: number,
  sogKn: number,
): number | null {
  return sogKn < STEERAGE_KN ? null : (curveLph(system, sogKn) * calibrationFactor) / sogKn;
}
