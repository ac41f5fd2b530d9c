import type { Tank, Vessel } from '../../../contract/records';
import { curveLimitKn, curveLph, litresPerNm } from './curve';
import { isRunning } from './stretch';

/** What the gauges show. Each figure is null without a fuel system or, where it needs one, a speed. */
export type FuelFigures = {
  /** By the switch, or because a motor boat is making way. */
  engineRunning: boolean;
  /** Of the tank, from 0 to 1. */
  share: number | null;
  rateLph: number | null;
  /** Under engine at the present speed. */
  litresPerNm: number | null;
  rangeNm: number | null;
  /** The boat motors so far beyond its consumption points that they need checking. */
  beyondCurve: boolean;
};

export function fuelFigures(
  vessel: Vessel | null,
  tank: Tank | null,
  switchedOn: boolean,
  sogKn: number | null,
): FuelFigures {
  const engineRunning = isRunning({ type: vessel?.type ?? 'sail', switchedOn }, sogKn);
  const system = vessel?.fuel;
  const share = system && tank ? tank.levelL / system.tankL : null;
  if (!system || !tank || sogKn === null) {
    return {
      engineRunning,
      share,
      rateLph: null,
      litresPerNm: null,
      rangeNm: null,
      beyondCurve: false,
    };
  }
  const perNm = litresPerNm(system, tank.calibrationFactor, sogKn);
  return {
    engineRunning,
    share,
    rateLph: engineRunning ? curveLph(system, sogKn) * tank.calibrationFactor : 0,
    litresPerNm: perNm,
    rangeNm: perNm && tank.levelL / perNm,
    beyondCurve: engineRunning && sogKn > curveLimitKn(system),
  };
}
