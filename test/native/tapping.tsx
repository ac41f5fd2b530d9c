import { act, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createStore } from 'zustand/vanilla';

import './appMocks';

import { Root } from '../../src/shell/Root';

jest.useFakeTimers();

export const mount = (services) =>
  renderAsync(<Root progress={createStore(() => ({ stage: 'running', services }))} />);

/** Shows the whole app on these services, past the first run. */
export async function show(services, path) {
  services.settings.update({ firstRunDone: true });
  await mount(services);
  await follow(path);
}

export const follow = (path) =>
  act(async () =>
    jest.mocked(Linking.addEventListener).mock.lastCall[1]({ url: `alidade://${path}` }),
  );
export const type = (label, text) => fireEventAsync.changeText(screen.getByLabelText(label), text);

export async function press(name) {
  await fireEventAsync.press(screen.getByRole('button', { name }));
  await act(async () => jest.advanceTimersByTime(600));
}
