import { DEMO_VESSEL } from '../../dev/browser/demoData';
import { coastFile } from '../../dev/headless/coast';
import { nodePdf } from '../../dev/headless/pdf';
import { SKETCH_MM } from '../../src/lib/printout';
import { sketchPlan } from '../../src/map/sketch';
import { launch } from '../fakes/app';
import { fakeDevice } from '../fakes/device';
import { planOf } from '../fakes/plan';
import { setZone } from '../fakes/zone';
import { readPdf } from '../readPdf';

// A real PDF takes seconds on a busy machine.
jest.setTimeout(60_000);

const GATE = { stationId: 'quay', reference: 'HW', hoursBefore: 1, hoursAfter: 4 };
const VESSEL = {
  ...DEMO_VESSEL,
  name: 'Möwe',
  fuel: { tankL: 100, displacement: { speedKn: 6, lph: 3 }, planing: null },
};

/** An hour apart at six knots. */
const northward = (count) =>
  Array.from({ length: count }, (_, n) => ({
    name: `Mark ${n + 1}`,
    lat: 54.5 + n / 10.007,
    lon: 10.25,
  }));

const readCoast = async () => coastFile();

async function shown(app, waypoints, departure, more = {}) {
  const plan = planOf({
    waypoints,
    departureMs: Date.parse(departure),
    speedKn: 6,
    nowMs: app.clock.now(),
    vessel: VESSEL,
    tank: { levelL: 20, calibrationFactor: 1 },
    tides: [],
    grids: [],
    ...more,
  });
  const sketch = await sketchPlan(plan, app.wording.state.getState(), app.coast);
  return { name: 'Kiel – Ærø', plan, sketch };
}

async function pagesOf(...passage) {
  const app = await launch({ ...fakeDevice(), pdf: nodePdf, readCoast });
  app.ownVessel.save(VESSEL);
  return readPdf((await app.pdfExport.plan(await shown(app, ...passage))).content);
}

beforeAll(() => setZone(120, 60, '2027-10-31T01:00Z'));

test('check 12: an A4 PDF lists the ETA and the light phase of each waypoint', async () => {
  const waypoints = northward(3);
  waypoints[1].gate = GATE;
  const [page, ...others] = await pagesOf(waypoints, '2027-10-09T15:50:10Z');

  expect([page.sizeMm, others]).toEqual([[210, 297], []]);
  for (const part of [
    /Passage plan Kiel – Ærø .*Möwe/,
    /9 Oct 2027, 17:50 UTC\+2/,
    /Mark 1 54°\s?30\.0[^M]+ 17:50 Day/,
    /Mark 2 54°\s?3.+ 6\.0 NM 18:50 Twilight/,
    /Mark 3 54°\s?4.+ 6\.0 NM 19:50 Night/,
    /Fuel if motoring .*drops below 15\s?% before Mark 3/,
    /rocks and small islands are missing.*© OpenStreetMap contributors, ODbL/,
    /No tide data is stored for this gate/,
    /ETAs do not allow for tidal streams.*The skipper remains responsible/,
  ]) {
    expect(page.text).toMatch(part);
  }
});

test('60 waypoints run over pages, and each time stands under its date and offset', async () => {
  const pages = await pagesOf(northward(60), '2027-10-31T00:30:20Z');
  const text = pages.map((page) => page.text).join(' ');

  expect(text.match(/Mark \d+(?= \d\d°)/g)).toEqual(northward(60).map(({ name }) => name));
  expect(text).toMatch(
    /31 Oct 2027 · UTC\+2 .+ 02:30 Night .+ 31 Oct 2027 · UTC\+1 .+ 02:30 Night/,
  );
  expect(pages[1].text).toMatch(/^\d+ \w+ 2027 · UTC\+1 No\. Waypoint/);
});

test('a gate at a station whose high water jumps says so, and is not called open', async () => {
  const [from, until] = ['2027-10-09T00:00:00Z', '2027-10-11T00:00:00Z'];
  const tide = {
    stationId: 'quay',
    name: 'Quay',
    lat: 0,
    lon: 0,
    validUntil: until,
    curve: [from, until].map((t, heightM) => ({ t, heightM })),
    events: [{ t: '2027-10-09T12:00:00Z', heightM: 1, kind: 'HW' }],
    unsteady: { kinds: ['HW'], steadyStationId: null },
  };
  const waypoints = northward(2).map((waypoint) => ({ ...waypoint, gate: GATE }));
  const [{ text }] = await pagesOf(waypoints, '2027-10-09T12:00Z', {
    tides: [{ tide, squares: [] }],
  });

  expect(text).toContain('Uncertain: the gate may be open about');
  expect(text).not.toMatch(/Gate (open|closed)/);
});

test('a live plan of a boat at rest prints no times', async () => {
  const live = { boat: { lat: 54.4, lon: 10.25 }, speedKn: 0 };
  const [{ text }] = await pagesOf(northward(1), '2027-10-09T12:00Z', live);
  expect(text).toMatch(/Live plan, from the present position .*Present position .*6\.0 NM — —/);
});

test('the sketch crosses 180° the short way, north up and true to its scale', async () => {
  const corners = [
    [0, 179],
    [0, -179],
    [1, -179],
  ].map(([lat, lon]) => ({ name: 'Mark', lat, lon }));
  const {
    lines: [line],
    marks,
    scale,
  } = (await shown(await launch(), corners, '2027-10-09T12:00Z')).sketch;
  const [west, east, north] = marks;
  const nmPerMm = parseFloat(scale.text) / scale.lengthMm;

  expect(((east.x - west.x) * nmPerMm) / 120).toBeCloseTo(1, 1);
  expect(((east.y - north.y) * nmPerMm) / 60).toBeCloseTo(1, 1);
  expect(
    line.filter(({ x, y }) => x < 0 || y < 0 || x > SKETCH_MM.width || y > SKETCH_MM.height),
  ).toEqual([]);
});

test('the sketch has Taveuni on both sides of 180°, and nothing beyond its frame', async () => {
  const corners = [179.8, -179.8].map((lon) => ({ name: 'Mark', lat: -16.85, lon }));
  const app = await launch({ ...fakeDevice(), readCoast });
  const { land, shores, marks } = (await shown(app, corners, '2027-10-09T12:00Z')).sketch;
  const meridianMm = (marks[0].x + marks[1].x) / 2;
  const near = land.flat().filter(({ x }) => Math.abs(x - meridianMm) < 10);

  expect(near.some(({ x }) => x < meridianMm - 1)).toBe(true);
  expect(near.some(({ x }) => x > meridianMm + 1)).toBe(true);
  for (const { x, y } of [...land, ...shores].flat()) {
    expect(Math.abs(x - SKETCH_MM.width / 2)).toBeLessThan(SKETCH_MM.width / 2 + 0.01);
    expect(Math.abs(y - SKETCH_MM.height / 2)).toBeLessThan(SKETCH_MM.height / 2 + 0.01);
  }
});
