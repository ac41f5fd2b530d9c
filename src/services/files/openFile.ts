import { MAX_GRIB_BYTES } from '../../../contract/wind';
import { looksLikeGrib } from '../../lib/openedFile';
import type { PickedFile } from '../../lib/ports';
import type { GribImport } from '../weather/gribImport';
import type { GpxImport } from './gpxImport';

/** Imports a file from another app by its content, since mail keeps neither its type nor its name. */
export async function openFile(file: PickedFile, gpx: GpxImport, grib: GribImport): Promise<void> {
  const bytes = file.size > MAX_GRIB_BYTES ? null : await file.arrayBuffer().catch(() => null);
  // The GPX import says why a file is too large or cannot be read.
  if (!bytes) return gpx.importFile(file);
  const read = { name: file.name, size: bytes.byteLength, arrayBuffer: async () => bytes };
  if (looksLikeGrib(bytes)) await grib.importFile({ ...read, name: read.name || 'GRIB' });
  else await gpx.importFile(read, 'notGpxOrGrib');
}
