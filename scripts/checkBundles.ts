import { readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

// Usage: checkBundles.ts FOLDER PLATFORM…, on an export that was made with source maps.
// A map lists what the bundler put in. The maps are then deleted, so that none is shipped.

const ENTRY = '/index.ts';
const UNSHIPPED = /^\/(dev|test|bench|scripts)\//;
/** The patches to jsPDF and zod keep these out. */
const UNUSED = /(?<=\/node_modules\/)(html2canvas|canvg|dompurify|zod\/v4\/locales\/index)\b/;
const MAX_FIRST_SCRIPT_BYTES = 4.5e6;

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
  const unused = [...new Set(modules.flatMap((name) => name.match(UNUSED)?.[0] ?? []))];
  if (unused.length > 0) {
    throw new Error(
      `The ${platform} bundle holds ${unused.join(', ')}. Apply patches/ with npm ci.`,
    );
  }
  console.log(`The ${platform} bundle has ${modules.length} modules, none from dev/ or test/.`);
}

/** Counts every script that the page loads before the app can show. */
function checkFirstScript(root: string): void {
  const page = readFileSync(path.join(root, 'index.html'), 'utf8');
  const scripts = [...page.matchAll(/<script[^>]* src="([^"]+)"/g)];
  if (scripts.length === 0) throw new Error('index.html names no script.');
  const bytes = scripts.reduce((sum, [, src]) => sum + statSync(path.join(root, src)).size, 0);
  const size = `The first script is ${(bytes / 1e6).toFixed(2)} MB`;
  if (bytes > MAX_FIRST_SCRIPT_BYTES) {
    throw new Error(`${size}, over its limit of ${MAX_FIRST_SCRIPT_BYTES / 1e6} MB.`);
  }
  console.log(`${size}.`);
}

const [root, ...platforms] = process.argv.slice(2);
for (const platform of platforms) checkBundle(root, platform);
if (platforms.includes('web')) checkFirstScript(root);
