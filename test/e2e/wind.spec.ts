import { expect, test } from './fixtures';
import { importBiscay } from './windSteps';

test('an import that lies elsewhere is shown in the table and on the chart', async ({
  page,
  gateway,
  openExternal,
}) => {
  gateway.setBoat({ lat: 50.76, lon: -1.379, sogKn: 6, cogDeg: 240 });
  await openExternal('/voyage/weather');
  await expect(page.getByTestId('wind-source')).toHaveText(/^Simulated, issued .+ ago$/);

  await importBiscay(page);
  await expect(page.getByText('The file does not cover the chosen place')).toBeVisible();
  await page.getByRole('button', { name: 'Show in the table' }).click();
  await expect(page.getByTestId('wind-row').first()).toHaveText(/000°T9\.73$/);
  await expect(page.getByTestId('wind-row').first()).toBeInViewport();

  await page.getByText('biscay.grb2').click();
  const bar = page.getByTestId('wind-bar');
  await expect(bar).toContainText(/Out of date: 28\sSept?\s2020.+GRIB file/);
  await bar.getByRole('slider').press('End');
  await expect(bar).toContainText(/29\sSept?\s2020/);
});
