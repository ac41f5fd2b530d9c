import { z } from 'zod';

import { packedRunsSchema, tankReportSchema, tankSchema } from '../../../contract/records';
import { pastFixSchema } from '../fix';

/** This device's own count. Use and fix are saved together, so a restart charges no mile twice. */
export const fuelCountSchema = z.object({
  engineSwitch: z.boolean(),
  warningArmed: z.boolean(),
  countedTo: pastFixSchema.nullable(),
  /** Use that may not be in a record on disk yet. */
  runs: packedRunsSchema.default([]),
  /** Estimates that wait for the skipper's word. */
  offers: packedRunsSchema.default([]),
  /** What the gauge shows until the fuel log has been read, and the size that it holds for. */
  tank: tankSchema.nullable().default(null),
  tankL: z.number().default(0),
  /** How far the fuel log's time is ahead of this device's clock. */
  skewMs: z.number().default(0),
  /** How far it is ahead of the server's. */
  leadMs: z.number().default(0),
  /** In the fuel log's time: the end of this device's last use, or the last entry if later. */
  loggedTo: z.number().default(0),
  /** The entry made when the tank was described here, until anything follows it. */
  setUpId: z.string().optional(),
  /** A refuel or level that was entered after `countedTo` with no fix, and `loggedTo` before it. */
  enteredInGap: z.object({ id: z.string(), from: z.number() }).optional(),
  /** These two are the count of release 1.0, until it has become a tank report. */
  reportId: z.string().nullish(),
  ledger: tankReportSchema
    .pick({ tank: true, reckoning: true, system: true, burns: true })
    .nullish(),
});
export type FuelCount = z.infer<typeof fuelCountSchema>;

export const NO_FUEL_COUNT: FuelCount = fuelCountSchema.parse({
  engineSwitch: false,
  warningArmed: true,
  countedTo: null,
});
