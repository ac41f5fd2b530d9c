import { launch } from './app';

// 3,600 L/h would be a litre a second; this is a tenth of it at 6 kn.
export const THIRSTY = { speedKn: 6, lph: 360 };
export const UNDER_WAY = { sogKn: 6, cogDeg: 90 };

export const tankOf = (app) => app.fuel.state.getState().tank;
export const burn = (app, litres) => app.sail(Math.round(litres * 10), UNDER_WAY);

export async function motoring({ tankL = 100, levelL, type = 'sail', engine = true } = {}) {
  const app = await launch();
  const fuel = { tankL, displacement: THIRSTY, planing: null };
  app.ownVessel.save({ name: 'Tern', type, callSign: null, mmsi: null, personsOnBoard: 2, fuel });
  if (levelL !== undefined) app.fuel.setFirstLevel(levelL);
  app.fuel.setEngine(engine);
  return app;
}
