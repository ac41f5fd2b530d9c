import { z } from 'zod';

export const MAX_GRIB_MB = 50;
export const MAX_GRIB_BYTES = MAX_GRIB_MB * 2 ** 20;
export const MAX_GRIB_UNPACKED_MB = 200;
export const MAX_GRIB_FIELD_POINTS = 10_000_000;
/** Over all its times, a component holds no more values than this: denser grids are thinned. */
export const MAX_WIND_VALUES = 1_000_000;

/** Why `GET /wind` or `POST /grib` gave no grid. */
export const WIND_ERROR_CODES = [
  /** The server has no forecast for that area and those times. */
  'noForecast',
  'notGrib',
  /** The file ends in the middle, as after a broken download. */
  'gribCut',
  'gribDamaged',
  /** No wind at 10 m or at the surface. */
  'gribNoWind',
  /** Not a regular latitude and longitude grid. */
  'gribProjected',
  /** A way of packing values that the decoder does not read. */
  'gribUnsupported',
  /** Past one of the three limits above, or too long in decoding. */
  'gribTooLarge',
  /** The file has wind, but none in the box that was asked for. */
  'gribOutsideArea',
  /** Too many files wait to be decoded: try again shortly. */
  'busy',
] as const;
export type WindErrorCode = (typeof WIND_ERROR_CODES)[number];

const latitude = z.number().min(-90).max(90);
const instant = z.iso.datetime({ offset: true });

/** West, south, east, north. East exceeds 180 where the box crosses the antimeridian. */
const bboxSchema = z.tuple([z.number(), latitude, z.number(), latitude]);
export type Bbox = z.infer<typeof bboxSchema>;

/** A plain loop: a schema for each of a million values would hold up alarms for a second. */
function isField(values: unknown): boolean {
  if (!Array.isArray(values)) return false;
  for (let i = 0; i < values.length; i++) {
    if (typeof values[i] !== 'number' && values[i] !== null) return false;
  }
  return true;
}

/** `[time][row * columns + column]` in m/s, or null. Row 0 is the south, column 0 the west. */
const componentSchema = z.array(z.custom<(number | null)[]>(isField));

export const windGridSchema = z
  .object({
    source: z.enum(['forecast', 'import']),
    /** Set on made-up wind, which the app must label so. */
    simulated: z.boolean().optional(),
    /** When the weather model was started. */
    runAt: instant,
    /** The outermost grid points. */
    bbox: bboxSchema,
    columns: z.int().min(1),
    rows: z.int().min(1),
    times: z.array(instant).min(1),
    /** Towards the east. */
    u: componentSchema,
    /** Towards the north. */
    v: componentSchema,
  })
  .refine(
    ({ columns, rows, times, u, v }) =>
      [u, v].every(
        (steps) =>
          steps.length === times.length && steps.every((step) => step.length === columns * rows),
      ),
    'u and v need one value for each time and grid point',
  );
export type WindGrid = z.infer<typeof windGridSchema>;

/** "w,s,e,n". Across the antimeridian, east may be written as 190 or as -170. */
const bboxParameter = z
  .string()
  .transform((text) => text.split(',').map((part) => (part.trim() ? Number(part) : NaN)))
  .pipe(bboxSchema)
  .refine(
    ([west, south, east, north]) =>
      south <= north && Math.abs(west) <= 540 && Math.abs(east) <= 540,
    'Expected west,south,east,north in degrees',
  )
  .transform(([west, south, east, north]): Bbox => {
    const turns = Math.max(0, Math.ceil((west - east) / 360));
    return [west, south, east + turns * 360, north];
  });

export const gribQuerySchema = z.object({ bbox: bboxParameter.optional() });

export const windQuerySchema = z
  .object({ bbox: bboxParameter, from: instant.optional(), to: instant.optional() })
  .refine(({ from, to }) => !from || !to || Date.parse(from) <= Date.parse(to), {
    path: ['to'],
    message: 'Expected a time no earlier than "from"',
  });
