import type { TileLayer } from '../lib/ports';

// Spelt out, as the phone library keeps a property's last value when it is merely left out.
const AS_SERVED = {
  'raster-brightness-min': 0,
  'raster-brightness-max': 1,
  'raster-contrast': 0,
  'raster-saturation': 0,
  'raster-hue-rotate': 0,
};

/**
 * Swapping the ends of the brightness range makes a negative, and half a turn of hue gives each
 * colour its own hue back. Black lettering turns grey, and red and green buoys stay red and green.
 */
const INVERTED = {
  'raster-brightness-min': 0.65,
  'raster-brightness-max': 0,
  'raster-hue-rotate': 180,
  // Water and land differ more in hue than in lightness.
  'raster-saturation': 0.3,
};

const AT_NIGHT: Record<TileLayer, Partial<typeof AS_SERVED>> = {
  base: INVERTED,
  seamarks: INVERTED,
  satellite: { 'raster-brightness-max': 0.3 },
};

export function rasterPaint(name: TileLayer, night: boolean): typeof AS_SERVED {
  return { ...AS_SERVED, ...(night && AT_NIGHT[name]) };
}
