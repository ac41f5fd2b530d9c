import { z } from 'zod';

import { latLonSchema } from '../../contract/records';
import type { Motion } from './sailing';

export const TIME_RATES = [1, 5, 10, 30] as const;
export const courseSchema = z.number().min(0).max(360);
export const speedSchema = z.number().min(0).max(60);

export const commandSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('course'), cogDeg: courseSchema }),
  z.object({ type: z.literal('speed'), sogKn: speedSchema }),
  z.object({ type: z.literal('position'), position: latLonSchema }),
  z.object({ type: z.literal('rate'), rate: z.literal(TIME_RATES) }),
  z.object({ type: z.enum(['followRoute', 'gpsLost', 'silent']), on: z.boolean() }),
  z.object({ type: z.enum(['collision', 'beacon', 'restart']) }),
]);
export type Command = z.infer<typeof commandSchema>;

export type YachtState = Motion & { followsRoute: boolean; gpsLost: boolean };

/** Where the gateway's sentences come from: the simulated Solent, or a capture. */
export type Feed = {
  /** The sentences of one more second, which ends at `t` in UTC milliseconds. */
  nextSecond(t: number): string;
  obey(command: Command): void;
  /** Null in a capture, whose boat takes no orders. */
  yacht(): YachtState | null;
};
