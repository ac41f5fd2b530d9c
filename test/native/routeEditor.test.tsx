import { act, fireEventAsync, screen } from '@testing-library/react-native';

// First, for its mocks.
import { press, show, type } from './tapping';

import { ChartView } from '../../src/map/ChartView';
import { hitAt } from '../../src/map/hit';
import { launchWithGateway } from '../fakes/watch';

const MARK = { kind: 'free', symbol: 'pin', note: '', receivedAt: null, beacon: null };
const FAIRWAY = { name: 'Fairway', note: 'Leave to port', lat: 50.637, lon: -1.65 };
const WRECK = { name: 'Wreck', lat: 50.66, lon: -1.59 };
const ZOOM = 12;
const beside = ({ lat, lon }) => ({ lat: lat + 0.001, lon });

async function open(path) {
  const services = await launchWithGateway();
  services.marks.save({ ...MARK, ...FAIRWAY });
  services.marks.save({ ...MARK, ...WRECK, symbol: 'hazard' });
  await show(services, path);
  return services;
}

async function tapChart(position) {
  const { onPress, overlays } = screen.UNSAFE_getAllByType(ChartView).at(-1).props;
  await act(async () => onPress({ position, hit: hitAt(overlays, position, ZOOM) }));
}

async function saved({ routes }) {
  await press('Save route');
  return routes.state.getState().items[0].waypoints;
}

test('a tapped mark becomes a waypoint with its note, but a hazard does not', async () => {
  const services = await open('voyage/routes/new');
  await tapChart(beside(FAIRWAY));
  await tapChart(beside(WRECK));
  expect(await saved(services)).toMatchObject([FAIRWAY, { name: 'WP 2', ...beside(WRECK) }]);
});

test('a found mark becomes a waypoint, and the round trip ends exactly on it', async () => {
  const services = await open('voyage/routes/new');
  await press('Find a harbour or mark');
  await type('Search', 'fair');
  await press(/^Fairway/);
  await tapChart({ lat: 50, lon: -1.6 });
  await press('Close as a round trip');
  expect(screen.queryByText('Close as a round trip')).toBeNull();
  const { name, lat, lon } = FAIRWAY;
  expect(await saved(services)).toMatchObject([FAIRWAY, { lat: 50 }, { name, lat, lon }]);
});

test('a new folder ends the search, and undoing a reversal returns to the original', async () => {
  const services = await open('voyage/routes');
  const points = [
    [0, 0],
    [1, 0],
  ];
  let route;
  await act(async () => void (route = services.saveRoute(points)));
  await type(/^Search/, 'nothing');
  await act(async () => void services.folders.save({ name: 'Summer' }));
  expect(screen.getByText('Summer')).toBeOnTheScreen();

  await press(`More actions for ${route.name}`);
  await press('Reverse route');
  expect(screen.getByRole('heading', { name: `${route.name} (reversed)` })).toBeOnTheScreen();
  await press('Undo');
  expect(screen.getByRole('heading', { name: route.name })).toBeOnTheScreen();
  expect(services.routes.state.getState().items).toHaveLength(1);
});

test('a typed mark keeps its screen from being removed, and asks', async () => {
  await open('voyage/marks');
  await press('New mark');
  await type('Name', 'Pots');
  await fireEventAsync.press(screen.getByTestId('tab-voyage'));
  await act(async () => jest.advanceTimersByTime(600));
  await press('Keep editing');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Pots');
});
