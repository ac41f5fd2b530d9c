import type { KeyboardEvent } from 'react';
import { Platform } from 'react-native';

const STEPS_BY_KEY: Record<string, number | undefined> = {
  ArrowLeft: -1,
  ArrowDown: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  Home: -Infinity,
  End: Infinity,
};

/** The props that let a slider follow a browser's keyboard. */
export function steppedByKeys(onStep: (steps: number) => void): object | undefined {
  function onKeyDown(event: KeyboardEvent): void {
    const steps = STEPS_BY_KEY[event.key];
    if (!steps) return;
    event.preventDefault();
    onStep(steps);
  }
  return Platform.select({ web: { tabIndex: 0, onKeyDown } });
}
