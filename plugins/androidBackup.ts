import { join } from 'node:path';

import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest, withDangerousMod, XML } from 'expo/config-plugins';

/**
 * Only the folder of records is saved, since Android saves nothing at all above 25 MB. That leaves
 * out the tiles, MapLibre's cache, the secure store, and the tasks and notifications of a watch.
 */
const FOLDER = 'alidade';

export const NOT_BACKED_UP = [
  // Large, or a list of what is left out.
  'wind',
  'wind.jsonl',
  'chart-packs.jsonl',
  // These belong to the sync key, which cannot leave the keystore.
  'sync.jsonl',
  'sync-held.jsonl',
  // The watch of that moment, which must not resume days later on another phone.
  'mob.jsonl',
  'beacons.jsonl',
  'anchor.jsonl',
  'anchor-trail.jsonl',
  'navigation.jsonl',
  'go-to.jsonl',
  'harbour-mode.jsonl',
  'last-fix.jsonl',
];

const RULES = {
  include: [{ $: { domain: 'file', path: FOLDER } }],
  exclude: NOT_BACKED_UP.map((name) => ({ $: { domain: 'file', path: `${FOLDER}/${name}` } })),
};

/** The first is read up to Android 11, and the second from 12. */
const RESOURCES = {
  backup_rules: { 'full-backup-content': RULES },
  data_extraction_rules: {
    'data-extraction-rules': { 'cloud-backup': RULES, 'device-transfer': RULES },
  },
};

export function withAndroidBackup(config: ExpoConfig): ExpoConfig {
  const named = withAndroidManifest(config, (manifest) => {
    const { $ } = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults);
    $['android:fullBackupContent'] = '@xml/backup_rules';
    $['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return manifest;
  });
  return withDangerousMod(named, [
    'android',
    async (project) => {
      const folder = join(project.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      for (const [name, xml] of Object.entries(RESOURCES)) {
        await XML.writeXMLAsync({ path: join(folder, `${name}.xml`), xml });
      }
      return project;
    },
  ]);
}
