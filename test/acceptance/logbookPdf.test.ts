import { nodePdf } from '../../dev/headless/pdf';
import { launch } from '../fakes/app';
import { fakeDevice } from '../fakes/device';
import { FIXED_PDF } from '../fakes/pdf';
import { setZone } from '../fakes/zone';
import { readPdf } from '../readPdf';

const SUMMER_ENDS = '2027-10-31T01:00Z';
const VESSEL = {
  name: 'Möwe',
  type: 'sail',
  callSign: 'DA1234',
  mmsi: '211000001',
  personsOnBoard: 2,
  fuel: null,
};

const plain = (text) => text.replaceAll('\u00a0', ' ');
const factsOf = ({ facts }) => facts.flat().map(({ label, value }) => plain(`${label}: ${value}`));
const daysOf = ({ tables }) =>
  tables.map(({ caption, rows }) =>
    [caption, ...rows.map(({ cells }) => `${cells[0]} ${cells[1]}`)].map(plain),
  );
const running = (app) => app.recorder.state.getState().track;
const log = (app, manoeuvre, text) => app.logbook.add({ type: 'manoeuvre', manoeuvre }, text);

async function printoutOf(app, track = running(app)) {
  await app.pdfExport.logbook(track);
  return app.device.pdf.printouts.at(-1);
}

/** Ten minutes north at six knots. */
async function underWay(device) {
  const app = await launch(device);
  app.ownVessel.save(VESSEL);
  app.crew.save({ name: 'Łucja Żak', role: 'skipper' });
  app.crew.save({ name: 'Νίκος', role: 'guest' });
  app.fix({ lat: 54.5, lon: 10.25, sogKn: 6, cogDeg: 0 });
  log(app, 'sailsUp', 'Génois déroulé');
  app.sail(600);
  return app;
}

beforeAll(() => setZone(120, 60, SUMMER_ENDS));

test('the running log names the vessel, the crew and the totals so far', async () => {
  const app = await underWay();

  expect(factsOf(await printoutOf(app))).toEqual([
    'Sailing boat: Möwe',
    'Call sign: DA1234',
    'MMSI: 211 000 001',
    'Start: 1 Jun 2027, 12:15 UTC+2',
    'End: Still recording',
    'Distance: 1.0 NM',
    'Duration: 10 min',
    'Engine hours: 0 s',
    'Crew: Łucja Żak (Skipper), Νίκος (Guest)',
  ]);
});

test('a saved trip prints its own entries, totals, vessel and crew while another records', async () => {
  const app = await underWay();
  app.recorder.stop();
  const [{ id }] = app.trips.state.getState().saved;
  app.trips.rename(id, 'Kiel Week');
  app.ownVessel.save({ ...VESSEL, name: 'Tern' });
  app.crew.save({ name: 'Newcomer', role: 'hand' });
  log(app, 'moored');
  app.sail(60);

  const pdf = await app.pdfExport.logbook(app.trips.state.getState().saved[0]);

  const [printout] = app.device.pdf.printouts;
  expect(pdf).toEqual({ name: 'Logbook – Kiel Week', content: FIXED_PDF });
  expect(daysOf(printout)).toEqual([['1 Jun 2027 · UTC+2', '12:15 Sails up\nGénois déroulé']]);
  expect(factsOf(printout)).toEqual(
    expect.arrayContaining([
      'End: 1 Jun 2027, 12:25 UTC+2',
      'Distance: 1.0 NM',
      'Sailing boat: Möwe',
      'Crew: Łucja Żak (Skipper), Νίκος (Guest)',
    ]),
  );
});

test('an hour that the clocks repeat stands under both of its offsets', async () => {
  const app = await launch(fakeDevice({ now: Date.parse(SUMMER_ENDS) - 1800_000 }));
  log(app, 'reef');
  app.wait(3600);
  log(app, 'anchor');

  expect(daysOf(await printoutOf(app))).toEqual([
    ['31 Oct 2027 · UTC+2', '02:30 Reefed'],
    ['31 Oct 2027 · UTC+1', '02:00 No GPS fix on the hour', '02:30 Anchored'],
  ]);
});

test('a corrected entry says so at its new time, a deleted one is gone, and a MOB stands out', async () => {
  const app = await underWay();
  const reef = log(app, 'reef');
  app.logbook.correct(reef, { ...reef, t: '2027-06-01T10:05:00.000Z' });
  app.logbook.remove(log(app, 'moored').id);
  app.logbook.add({ type: 'mob', stage: 'started', at: null });

  const { rows } = (await printoutOf(app)).tables[0];
  expect(rows.map(({ cells, strong }) => [cells[1], strong])).toEqual([
    ['Reefed (corrected)', false],
    ['Sails up\nGénois déroulé', false],
    ['Man overboard', true],
  ]);
});

describe('the real PDF', () => {
  const printing = () => ({ ...fakeDevice(), pdf: nodePdf });
  const pagesOf = async (app) => readPdf((await app.pdfExport.logbook(running(app))).content);

  test.each([
    ['en', '12:15 Sails up Génois déroulé 54° 30.00′ N, 010° 15.00′ E 0.0 6.0 000°', 'Page 1 of 1'],
    ['de', '12:15 Segel gesetzt Génois déroulé 54° 30,00′ N', 'Seite 1 von 1'],
    ['es', '12:15 Velas izadas Génois déroulé 54° 30,00′ N', 'Página 1 de 1'],
    ['pt', '12:15 Velas içadas Génois déroulé 54° 30,00′ N', 'Página 1 de 1'],
    ['fr', '12:15 Voiles hissées Génois déroulé 54° 30,00′ N', 'Page 1 sur 1'],
  ])('is A4 and reads in %s', async (language, entry, pageNumber) => {
    const app = await underWay(printing());
    app.settings.update({ language });

    const [{ sizeMm, text }] = await pagesOf(app);
    expect(sizeMm).toEqual([210, 297]);
    for (const part of ['Möwe', 'Łucja Żak', 'UTC+2', entry, pageNumber])
      expect(text).toContain(part);
    expect(text).not.toContain('□');
  });

  test('needs no vessel, crew, position or entry', async () => {
    const app = await launch(printing());
    app.recorder.start();

    expect((await pagesOf(app))[0].text).toContain('There are no log entries.');
  });
});
