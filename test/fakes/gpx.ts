export const job = (app) => app.gpxImport.state.getState().job;
export const items = (collection) => collection.state.getState().items;
export const trips = (app) => app.trips.state.getState().saved;

export function open(app, text, name = 'A.GPX') {
  const { buffer, length } = Uint8Array.from(Buffer.from(text));
  return app.gpxImport.importFile({ name, size: length, arrayBuffer: async () => buffer });
}

export async function importAll(app, text) {
  await open(app, text);
  await app.gpxImport.add(job(app).plan);
}

export async function exportAll(app) {
  await app.gpxExport.send('All', {
    marks: items(app.marks),
    routes: items(app.routes),
    tracks: trips(app),
  });
  return app.device.share.sent.at(-1).content;
}
