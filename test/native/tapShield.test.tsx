import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { TapShield, Touchable } from '../../src/ui';

function tapsCounted(props, ...steps) {
  jest.useFakeTimers();
  const onPress = jest.fn();
  render(
    <TapShield>
      <Touchable {...props} onPress={onPress} />
    </TapShield>,
  );
  for (const step of [...steps, 500]) {
    if (typeof step === 'number') act(() => jest.advanceTimersByTime(step));
    else fireEvent.press(screen.getByRole('button'), { nativeEvent: step });
  }
  return onPress.mock.calls.length;
}

const SPOT = { pageX: 100, pageY: 100 };

test.each([
  ['on one spot', 1, {}, [SPOT, 400, { pageX: 110, pageY: 95 }]],
  ['half a second apart', 2, {}, [SPOT, 500, SPOT]],
  ['far apart', 2, {}, [SPOT, { pageX: 200, pageY: 100 }]],
  ['on a stepper', 2, { immediate: true }, [SPOT, SPOT]],
  ['by a screen reader', 2, {}, [{}, {}]],
])('two taps %s count as %d', (_, count, props, steps) => {
  expect(tapsCounted(props, ...steps)).toBe(count);
});
