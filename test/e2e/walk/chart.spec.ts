import { sentence } from '../../../dev/simulator/sentences';
import { expect } from '../fixtures';
import { BOAT, restartAfter, walk } from '../walker';
import { DANGEROUS_SHIP } from '../walker/traffic';

const path = '/';

const moveWhileSteeringTo =
  (waypoint, position) =>
  async ({ page, gateway }) => {
    await expect(page.getByTestId('helm-waypoint')).toHaveText(waypoint);
    await expect(page.getByTestId('helm-xte')).toContainText('NM');
    gateway.setBoat({ ...BOAT, ...position });
  };

const COCKPITS = [
  {
    name: 'under way',
    path,
    traffic: [sentence('$SDDPT,4.2,-1.4,')],
    shows: 'cockpit.steer.starboard',
  },
  { name: 'collision alarm', path, traffic: [DANGEROUS_SHIP], shows: 'alarms.collision' },
  { name: 'no route or position', path, start: 'empty', shows: 'cockpit.chooseRoute' },
];

walk('chart', [
  ...COCKPITS,
  {
    name: 'arrived',
    path,
    boat: { ...BOAT, lat: 50.662, lon: -1.617 },
    steps: [moveWhileSteeringTo('Needles', { lat: 50.659, lon: -1.622 })],
    shows: 'cockpit.track.end',
  },
  {
    name: 'cut turn',
    path,
    boat: { ...BOAT, lat: 50.769, lon: -1.35 },
    steps: [moveWhileSteeringTo('Gurnard Ledge', { lat: 50.76566, lon: -1.35365 })],
    shows: 'cockpit.offer.title',
  },
  {
    name: 'no WebGL',
    path,
    steps: [restartAfter(() => (HTMLCanvasElement.prototype.getContext = () => null))],
    shows: 'chart.cannotDraw',
  },
  {
    name: 'outline only',
    path,
    steps: [
      async ({ page }) => {
        await page.route('**/tiles/**', (route) => route.fulfill({ body: 'No tiles here' }));
        await page.reload();
      },
    ],
    shows: 'chart.outlineOnly',
  },
  {
    name: 'target card',
    path,
    traffic: [DANGEROUS_SHIP],
    steps: ['#alarm-subject'],
    shows: '#target-card',
  },
  { name: 'route sheet', path, steps: ['#helm-route'], shows: 'cockpit.passage.stop' },
  {
    name: 'position sheet',
    path,
    boat: { ...BOAT, hdop: 24 },
    steps: ['#helm-gps'],
    shows: 'cockpit.position.poor',
  },
  { name: 'layers sheet', path, steps: ['#chart-layers'], shows: 'chart.layers.base' },
  { name: 'night sheet', path, steps: ['#chart-night'], shows: 'settings.night.brightness' },
  { name: 'sources sheet', path, steps: ['#chart-credits'], shows: 'chart.caution' },
]);

walk('cockpit with text at 130 %', COCKPITS, {
  viewports: { phone: { width: 360, height: 640 } },
  textScale: 1.3,
});

walk(
  'cockpit on a low screen',
  [
    {
      name: 'route sheet under an alarm',
      path,
      traffic: [DANGEROUS_SHIP],
      steps: ['#helm-route'],
      shows: 'cockpit.passage.stop',
    },
  ],
  {
    viewports: { phone: { width: 640, height: 360 } },
  },
);
