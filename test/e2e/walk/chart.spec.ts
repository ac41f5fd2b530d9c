import { expect } from '../fixtures';
import { BOAT, walk } from '../walker';
import { DANGEROUS_SHIP } from '../walker/traffic';

const path = '/';

async function passLastWaypoint({ page, gateway }) {
  await expect(page.getByTestId('helm-waypoint')).toHaveText('Needles');
  gateway.setBoat({ ...BOAT, lat: 50.659, lon: -1.622 });
}

const COCKPITS = [
  { name: 'under way', path, shows: 'cockpit.steer.starboard' },
  { name: 'collision alarm', path, traffic: [DANGEROUS_SHIP], shows: 'alarms.collision' },
  { name: 'no route or position', path, start: 'empty', shows: 'cockpit.chooseRoute' },
];

walk('chart', [
  ...COCKPITS,
  {
    name: 'arrived',
    path,
    boat: { ...BOAT, lat: 50.662, lon: -1.617 },
    steps: [passLastWaypoint],
    shows: 'cockpit.track.end',
  },
  { name: 'route sheet', path, steps: ['#helm-route'], shows: 'cockpit.passage.stop' },
  { name: 'position sheet', path, steps: ['#helm-gps'], shows: 'cockpit.position.gateway.note' },
  { name: 'track sheet', path, steps: ['#pill-track'], shows: 'cockpit.track.title' },
  { name: 'layers sheet', path, steps: ['#chart-layers'], shows: 'chart.layers.base' },
  { name: 'night sheet', path, steps: ['#chart-night'], shows: 'settings.night.brightness' },
  { name: 'sources sheet', path, steps: ['#chart-credits'], shows: 'chart.caution' },
]);

walk('cockpit with text at 130 %', COCKPITS, {
  viewports: { phone: { width: 360, height: 640 } },
  textScale: 1.3,
});
