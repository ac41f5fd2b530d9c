import { AppState, type AppStateStatus } from 'react-native';

/** Tells the app, as the system would, that it has come into sight or left it. */
export function moveAppTo(state: AppStateStatus) {
  AppState.currentState = state;
  for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener(state);
}
