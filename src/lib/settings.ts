import { z } from 'zod';

export const LANGUAGES = ['en', 'de', 'es', 'pt', 'fr'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Units change only what is shown and typed: stored values stay in NM, knots, litres and metres. */
export const unitsSchema = z.object({
  distance: z.enum(['nautical', 'metric']),
  volume: z.enum(['litres', 'gallons']),
  length: z.enum(['metres', 'feet']),
});
export type Units = z.infer<typeof unitsSchema>;

export const gatewayAddressSchema = z.object({
  protocol: z.enum(['tcp', 'udp']),
  /** UDP listens on the port and needs no host. */
  host: z.string().max(253),
  port: z.number().int().min(1).max(65535),
});
export type GatewayAddress = z.infer<typeof gatewayAddressSchema>;

const aisLimitsSchema = z.object({
  cpaNm: z.number().min(0.05).max(5),
  tcpaMin: z.number().min(1).max(60),
});
export type AisLimits = z.infer<typeof aisLimitsSchema>;

export const AIS_PRESETS = {
  offshore: { cpaNm: 1, tcpaMin: 30 },
  standard: { cpaNm: 0.5, tcpaMin: 15 },
  closeWaters: { cpaNm: 0.2, tcpaMin: 6 },
} satisfies Record<string, AisLimits>;

/** A tile server that the skipper has put in place of the build's. */
export const ownSourceSchema = z.object({
  template: z.string().min(1).max(2000),
  credit: z.string().trim().min(1).max(60),
});
export type OwnSource = z.infer<typeof ownSourceSchema>;

export const MIN_BRIGHTNESS_PERCENT = 10;

export const settingsSchema = z.object({
  firstRunDone: z.boolean(),
  /** Null follows the device. */
  language: z.enum(LANGUAGES).nullable(),
  units: unitsSchema,
  appearance: z.enum(['system', 'day', 'dark']),
  /** Whether keys without Ctrl or ⌘ are shortcuts. */
  characterKeys: z.boolean(),
  night: z.boolean(),
  nightBrightnessPercent: z.number().min(MIN_BRIGHTNESS_PERCENT).max(100),
  chartLayer: z.enum(['base', 'satellite']),
  seamarksOnSatellite: z.boolean(),
  windOnChart: z.boolean(),
  /** Whether the active route's plan is worked out from the boat. */
  livePlan: z.boolean(),
  ownSources: z.object({ base: ownSourceSchema.nullable(), seamarks: ownSourceSchema.nullable() }),
  /** Null follows the build. */
  serverAddress: z.string().min(1).nullable(),
  gatewayOn: z.boolean(),
  gateway: gatewayAddressSchema,
  aisLimits: aisLimitsSchema,
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  firstRunDone: false,
  language: null,
  units: { distance: 'nautical', volume: 'litres', length: 'metres' },
  appearance: 'system',
  characterKeys: true,
  night: false,
  nightBrightnessPercent: 100,
  chartLayer: 'base',
  seamarksOnSatellite: true,
  windOnChart: false,
  livePlan: false,
  ownSources: { base: null, seamarks: null },
  serverAddress: null,
  gatewayOn: false,
  gateway: { protocol: 'tcp', host: '', port: 10110 },
  aisLimits: AIS_PRESETS.standard,
};
