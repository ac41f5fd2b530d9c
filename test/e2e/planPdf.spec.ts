import { expect, test } from './fixtures';
import { downloadPdf } from './fixtures/pdf';
import { replaceRoutes } from './fixtures/storage';

const id = (n) => `00000000-0000-4000-8000-00000000000${n}`;

test('check 12: the plan downloads offline as an A4 PDF with each ETA and light phase', async ({
  page,
  openExternal,
}) => {
  await openExternal('/voyage/plan');
  await expect(page.getByTestId('plan-export')).toBeVisible();
  const waypoints = ['Alfa', 'Bravo', 'Charlie'].map((name, n) => ({
    id: id(n),
    name,
    lat: 54.5 + n / 10,
    lon: 10.25,
  }));
  await replaceRoutes(page, [
    {
      id: id(9),
      updatedAt: '2027-01-01T00:00:00.000Z',
      deleted: false,
      name: 'Evening sail',
      sortIndex: 0,
      waypoints,
      departureAt: '2027-10-09T15:50:00.000Z',
      plannedSpeedKn: 6,
    },
  ]);
  await expect(page.getByTestId('plan-departure')).toContainText('15:50');
  await page.route(/^http/, (route) => route.abort('aborted'));

  expect(await downloadPdf(page.getByTestId('plan-export'))).toEqual({
    name: 'Passage plan – Evening sail.pdf',
    sizeMm: [210, 297],
    text: expect.stringMatching(
      /Alfa .+ 15:50 Day .+ Bravo .+ 16:50 Twilight .+ Charlie .+ 17:50 Night/,
    ),
  });
});
