import type { Stop } from './ports';

export type Listen<T> = (listener: (value: T) => void) => Stop;
export type Signal<T> = { listen: Listen<T>; emit(value: T): void };

/** An event emitter. State belongs in a store. */
export function createSignal<T = void>(): Signal<T> {
  const listeners = new Set<(value: T) => void>();
  return {
    listen(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit(value) {
      for (const listener of listeners) {
        try {
          listener(value);
        } catch (error) {
          // A fault in one service must not keep the fix or the second from those that raise alarms.
          console.error(error);
        }
      }
    },
  };
}
