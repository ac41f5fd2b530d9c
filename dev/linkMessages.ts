import { z } from 'zod';

import { gatewayAddressSchema } from '../src/lib/settings';
import { commandSchema } from './simulator/feed';
import type { Status } from './simulator/simulator';

// One WebSocket carries both the relayed bytes and the simulator's time. They thus stay in step,
// and a page that stalls at a high time rate does not see its gateway as lost.

export const pageMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('open'), id: z.number(), address: gatewayAddressSchema }),
  z.object({ type: z.literal('close'), id: z.number() }),
  // Answers each status.
  z.object({ type: z.literal('shown') }),
  z.object({ type: z.literal('command'), command: commandSchema }),
]);
export type PageMessage = z.infer<typeof pageMessageSchema>;

export type LauncherMessage =
  | { type: 'data'; id: number; chunk: string }
  | { type: 'closed'; id: number }
  | { type: 'status'; status: Status; skippedMs: number };
