import { fireEventAsync, renderAsync, screen } from '@testing-library/react-native';

import './appMocks';

import { launch } from '../../src/shell/launch';
import { Root } from '../../src/shell/Root';
import { fakeDevice } from '../fakes/device';

const press = (name) => fireEventAsync.press(screen.getByRole('button', { name }));
const type = (label, text) => fireEventAsync.changeText(screen.getByLabelText(label), text);

/** Gives the system prompts, as they are shown. */
async function reachLocationStep() {
  const device = fakeDevice();
  const prompts = [];
  device.position.subscribe = () => () => {};
  device.position.request = async () => void prompts.push('location');
  device.notifications.request = async () => void prompts.push('notifications');
  await renderAsync(<Root progress={launch(device)} />);

  await screen.findByText('Welcome aboard');
  await press('Continue');
  await press('I understand');
  return prompts;
}

test('a skipper who puts off location is still asked for notifications', async () => {
  const prompts = await reachLocationStep();
  await press('Not now');
  expect(prompts).toEqual(['notifications']);
});

test('the first run explains before it prompts, and leads to a vessel with its curve', async () => {
  const prompts = await reachLocationStep();
  expect(prompts).toEqual([]);
  await press('Allow location');
  expect(prompts).toEqual(['location', 'notifications']);

  await type('Vessel name', 'Tern');
  await type('Speed (kn)', '6');
  await type('Fuel use (L/h)', '2,5');
  await type('Tank capacity (L)', '90');
  await press('Save');

  await fireEventAsync.press(screen.getByTestId('helm-rest'));
  expect(screen.getByText('2.5 L/h at 6.0 kn')).toBeVisible();
  const plot = screen.getByLabelText('Curve of fuel use against speed');
  await fireEventAsync(plot, 'layout', { nativeEvent: { layout: { width: 300 } } });
  expect(plot).not.toBeEmptyElement();
});
