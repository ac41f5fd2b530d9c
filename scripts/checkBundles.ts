import { readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

// Usage: checkBundles.ts FOLDER PLATFORM…, on an export that was made with source maps.
// A map lists what the bundler put in. The maps are then deleted, so that none is shipped.

const ENTRY = '/index.ts';
const UNSHIPPED = /^\/(dev|test|bench|scripts)\//;

function checkBundle(root: string, platform: string): void {
  const folder = path.join(root, '_expo/static/js', platform);
  const modules: string[] = [];
  for (const name of readdirSync(folder).filter((each) => !each.endsWith('.map'))) {
    const map = path.join(folder, `${name}.map`);
    modules.push(...JSON.parse(readFileSync(map, 'utf8')).sources);
    rmSync(map);
  }
  // If the bundler spelt its paths another way, the search below would pass by finding nothing.
  if (!modules.includes(ENTRY)) throw new Error(`The ${platform} bundle lacks ${ENTRY}.`);
  const strays = modules.filter((name) => UNSHIPPED.test(name));
  if (strays.length > 0) throw new Error(`The ${platform} bundle holds ${strays.join(', ')}.`);
  console.log(`The ${platform} bundle has ${modules.length} modules, none from dev/ or test/.`);
}

const [root, ...platforms] = process.argv.slice(2);
for (const platform of platforms) checkBundle(root, platform);
