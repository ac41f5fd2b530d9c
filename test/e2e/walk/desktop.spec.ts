import { walk } from '../walker';

const askForKeys = ({ page }) => page.getByRole('tab', { name: 'Safety' }).press('?');

async function holdFile({ page }) {
  const dataTransfer = await page.evaluateHandle(() => {
    const files = new DataTransfer();
    files.items.add(new File([], 'route.gpx'));
    return files;
  });
  await page.getByRole('tab', { name: 'Safety' }).dispatchEvent('dragenter', { dataTransfer });
}

async function measure({ page }) {
  const chart = page.locator('canvas').filter({ visible: true });
  for (const x of [40, 120, 200]) await chart.click({ position: { x, y: 100 } });
}

walk('desktop', [
  { name: 'shortcuts', path: '/safety', steps: [askForKeys], shows: 'desktop.keys.characters' },
  { name: 'file drop', path: '/safety', steps: [holdFile], shows: 'desktop.drop.title' },
  {
    name: 'ruler',
    path: '/voyage/routes/new',
    steps: ['#chart-ruler', measure],
    shows: 'desktop.ruler.lastBearing',
  },
]);
