import { launch } from './app';

export const EASTWARD = [
  [0, 0],
  [0, 0.1],
  [0, 0.2],
  [0, 0.3],
];

export const helmOf = (app) => app.helm.state.getState();
export function activeName(app) {
  const { waypoints, toIndex } = helmOf(app).passage;
  return waypoints[toIndex].name;
}

export async function following(points, boat) {
  const app = await launch();
  if (boat) app.fix(boat);
  app.helm.activate(app.saveRoute(points));
  return app;
}
