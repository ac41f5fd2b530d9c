import { ApiError } from '../errors';

type Admit = <T>(weight: number, work: () => Promise<T>) => Promise<T>;

/** Refuses work at once when it would take the unfinished work past the capacity. */
export function boundedQueue(capacity: number): Admit {
  let load = 0;
  return async (weight, work) => {
    if (load + weight > capacity) {
      throw new ApiError(429, 'busy', 'Too much is waiting to be decoded. Try again shortly.');
    }
    load += weight;
    try {
      return await work();
    } finally {
      load -= weight;
    }
  };
}
