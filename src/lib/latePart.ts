import { createStore, type StoreApi } from 'zustand/vanilla';

export type LateState<T> = { value: T | null; failed: boolean };

/** Code that a browser fetches after the first script. No alarm or emergency text may need one. */
export type LatePart<T> = {
  state: Omit<StoreApi<LateState<T>>, 'setState'>;
  /** Waits for the part. After a failure, it tries again. */
  load(): Promise<T>;
  /** The same, for a view that follows `state`. */
  retry(): void;
};

/** Starts loading at once, so that the part is there if the network goes. */
export function createLatePart<T>(fetchPart: () => Promise<T>): LatePart<T> {
  const state = createStore<LateState<T>>(() => ({ value: null, failed: false }));

  function start(): Promise<T> {
    const started = fetchPart();
    state.setState({ failed: false });
    started.then(
      (value) => state.setState({ value }),
      () => state.setState({ failed: true }),
    );
    return started;
  }

  let attempt = start();

  function load(): Promise<T> {
    if (state.getState().failed) attempt = start();
    return attempt;
  }

  return { state, load, retry: () => void load() };
}
