import { windGrid } from '../fakes/wind';
import { pickFile } from './fixtures/controls';

export async function pickGrib(page, content) {
  await pickFile(page.getByTestId('grib-import'), 'biscay.grb2', content);
}

/** A northerly of 5 m/s, far from the demo's boat and long past. */
export async function importBiscay(page) {
  const json = windGrid({ runMs: Date.parse('2020-09-28T12:00:00Z'), bbox: [-4, 45, 0, 47] });
  await page.route('**/grib', (route) => route.fulfill({ json }));
  await pickGrib(page, 'GRIB');
}
