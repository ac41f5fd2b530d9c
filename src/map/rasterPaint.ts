import type { TileLayer } from '../lib/ports';

// Spelt out, as the phone library keeps a property's last value when it is merely left out.
const AS_SERVED = {
  'raster-brightness-min': 0,
  'raster-brightness-max': 1,
  'raster-contrast': 0,
  'raster-saturation': 0,
  'raster-hue-rotate': 0,
};

const AT_NIGHT: Record<TileLayer, Partial<typeof AS_SERVED>> = {
  // Water and land are almost equally pale, so they are pulled apart before they are darkened.
  base: { 'raster-saturation': 0.55, 'raster-contrast': 0.9, 'raster-brightness-max': 0.02 },
  // Black topmarks and lettering are lifted to grey, and red and green stay as they are.
  seamarks: {
    'raster-saturation': 0.4,
    'raster-brightness-min': 0.2,
    'raster-brightness-max': 0.55,
  },
  satellite: { 'raster-brightness-max': 0.3 },
};

export function rasterPaint(name: TileLayer, night: boolean): typeof AS_SERVED {
  return { ...AS_SERVED, ...(night && AT_NIGHT[name]) };
}
