import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { Toast } from '../../src/ui/sheets/Toast';
import { launchWithGateway } from '../fakes/watch';
import { follow, press, show, type } from './tapping';

const eventsOf = ({ logbook }) => logbook.state.getState().items.map(({ event }) => event);

test('a watch change is logged although someone ticked was deleted, and its names can change', async () => {
  const app = await launchWithGateway();
  const { id } = app.crew.save({ name: 'Ana', role: 'skipper' });
  await show(app, 'logbook');
  await press('Watch change');
  await fireEventAsync.press(screen.getByRole('checkbox', { name: 'Ana' }));
  await act(async () => app.crew.remove(id));
  await press('Log the watch change');
  expect(eventsOf(app)).toEqual([{ type: 'watchChange', names: ['Ana'] }]);

  await fireEventAsync.press(screen.getByTestId('log-entry'));
  await act(async () => jest.advanceTimersByTime(600));
  await type('Who takes over?', 'Bo, Cy');
  await press('Save');
  expect(eventsOf(app)).toEqual([{ type: 'watchChange', names: ['Bo', 'Cy'] }]);
});

test('ending a track stops the engine, and an import does not displace that trip', async () => {
  const app = await launchWithGateway();
  app.fuel.setEngine(true);
  await show(app, 'logbook');
  await press('End');
  await press('End track');
  expect(eventsOf(app).map(({ manoeuvre }) => manoeuvre)).toEqual(['engineOn', 'engineOff']);

  const { startedAt, summary } = app.trips.state.getState().saved[0];
  const imported = {
    name: 'Theirs',
    startedAt: '2099-01-01T00:00:00Z',
    endedAt: startedAt,
    status: 'saved',
    summary,
  };
  await act(async () => app.trips.state.setState(({ saved }) => ({ saved: [imported, ...saved] })));
  expect(screen.getByTestId('log-trip')).toHaveTextContent(/^Trip on/);
});

test('a message moves to the foot, clear of the distance to a MOB', async () => {
  const app = await launchWithGateway();
  await show(app, 'logbook');
  await press('Reefed');
  const place = () => screen.UNSAFE_getByType(Toast).props;
  expect(place().atTop).toBe(true);

  await act(async () => app.mob.start(app.mob.pinpoint()));
  await follow('safety/mob');
  expect(place().atTop).toBe(false);
});
