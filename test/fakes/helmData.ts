import { gga, rmc, sentence } from '../../dev/simulator/sentences';
import { aboard } from './receivers';

export const UNDER_WAY = { sogKn: 6, cogDeg: 40 };
export const MOTOR_BOAT = {
  name: 'Tern',
  type: 'motor',
  callSign: null,
  mmsi: null,
  personsOnBoard: null,
  fuel: { tankL: 200, displacement: { speedKn: 6, lph: 6 }, planing: { speedKn: 20, lph: 60 } },
};

export const both = (report) => rmc(report) + gga(report);
export const ggaFirst = (report) => gga(report) + rmc(report);
export const as = (talker, text) =>
  text.replace(/\$GP(.*)\*..\r\n/g, (_, rest) => sentence(`$${talker}${rest}`));
export const usedL = (app) => 200 - app.fuel.state.getState().tank.levelL;
export const kinds = (app) => app.raised.map(({ kind }) => kind);

export async function motoring(start) {
  const app = await aboard(start);
  app.ownVessel.save(MOTOR_BOAT);
  app.recorder.start();
  return app;
}

export async function anchored(tell = both) {
  const app = await aboard();
  app.run(10, tell);
  app.anchor.start();
  return app;
}
