import { pickFile } from './fixtures/controls';

export const PLOTTER_FILE = `<gpx>
  <wpt lat="50.706" lon="-1.501"><name>Yarmouth fuel berth</name><sym>Fuel</sym></wpt>
  <rte><name>Île d’Yeu &amp; back</name>
    <rtept lat="46.5" lon="-1.8"/><rtept lat="46.55" lon="-2.1"/><rtept lat="46.73" lon="-2.34"/>
  </rte>
  <rte><name>Draft</name><rtept lat="50" lon="-1"/></rte>
  <trk><name>Race day</name><trkseg>
    <trkpt lat="50.779" lon="-1.297"/><trkpt lat="50.768" lon="-1.355"/><trkpt lat="50.737" lon="-1.44"/>
  </trkseg></trk>
</gpx>`;

export const BROKEN_FILE = PLOTTER_FILE.replace('&amp;', '&');

export const openLibraryMenu = (page) =>
  page.getByRole('button', { name: 'More actions for Routes' }).click();

/** From the route library, through the browser's own picker. */
export async function pickGpx(page, text) {
  await openLibraryMenu(page);
  await pickFile(page.getByText('Import GPX file'), 'PLOTTER.GPX', text);
}
