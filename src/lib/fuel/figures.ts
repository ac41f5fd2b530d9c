import type { Tank, Vessel } from '../../../contract/records';
import { curveLimitKn, curveLph, litresPerNm } from './curve';

/** What the gauges show. Each figure is null without a fuel system or, where it needs one, a speed. */
export type FuelFigures = {
  /** A sailing boat with its engine off, which needs no fuel to arrive. */
  underSail: boolean;
  /** Of the tank, from 0 to 1. */
  share: number | null;
  rateLph: number | null;
  /** The speed under engine that `litresPerNm` and `rangeNm` hold for. */
  rangeSpeedKn: number | null;
  litresPerNm: number | null;
  rangeNm: number | null;
  /** The boat motors so far beyond its consumption points that they need checking. */
  beyondCurve: boolean;
};

export function fuelFigures(
  vessel: Vessel | null,
  tank: Tank | null,
  engineRunning: boolean,
  sogKn: number | null,
): FuelFigures {
  const underSail = vessel?.type === 'sail' && !engineRunning;
  const system = vessel?.fuel;
  const share = system && tank ? tank.levelL / system.tankL : null;
  if (!system || !tank || sogKn === null) {
    return {
      underSail,
      share,
      rateLph: null,
      rangeSpeedKn: null,
      litresPerNm: null,
      rangeNm: null,
      beyondCurve: false,
    };
  }
  // At a crawl the cube promises an ocean, and speed under sail says nothing of the engine.
  const rangeSpeedKn = Math.max(system.displacement.speedKn, underSail ? 0 : sogKn);
  const perNm = litresPerNm(system, tank.calibrationFactor, rangeSpeedKn);
  return {
    underSail,
    share,
    rateLph: engineRunning ? curveLph(system, sogKn) * tank.calibrationFactor : 0,
    rangeSpeedKn,
    litresPerNm: perNm,
    rangeNm: perNm && tank.levelL / perNm,
    beyondCurve: engineRunning && sogKn > curveLimitKn(system),
  };
}
