import { z } from 'zod';

import { chartListSchema, type ChartList } from '../../contract/charts';
import {
  crewMemberSchema,
  folderSchema,
  latLonSchema,
  logEntrySchema,
  markSchema,
  routeSchema,
  tankReportSchema,
  trackSchema,
  vesselSchema,
  watchSlotSchema,
  type CrewMember,
  type Folder,
  type LogEntry,
  type Mark,
  type Route,
  type TankReport,
  type Track,
  type Vessel,
  type WatchSlot,
} from '../../contract/records';
import { heardBeaconSchema } from '../lib/ais/beacon';
import { anchorWatchSchema, NO_ANCHOR_WATCH, type AnchorWatch } from '../lib/anchor/swing';
import { NO_CHARTS } from '../lib/backend';
import { chartPackSchema } from '../lib/charts/pack';
import { pastFixSchema } from '../lib/fix';
import { fuelCountSchema, NO_FUEL_COUNT, type FuelCount } from '../lib/fuel/count';
import { DEFAULT_LIBRARY_VIEW, libraryViewSchema, type LibraryView } from '../lib/library/entries';
import { newestFirst } from '../lib/library/order';
import { mobEventSchema } from '../lib/mob';
import type { Device } from '../lib/ports';
import { chosenGoToSchema, placeSchema } from '../lib/route/goTo';
import { passageSchema } from '../lib/route/passage';
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '../lib/settings';
import { storedTideSchema } from '../lib/tide/stored';
import { gridHeadSchema } from '../lib/wind/grid';
import { openCollection, type Collection } from './collection';
import { createDisk, type Disk } from './disk';
import { openDocument, type Document } from './document';

const lastFixSchema = z.object({ fix: pastFixSchema.nullable() });
const navigationSchema = z.object({ passage: passageSchema.nullable() });
const anchorTrailSchema = z.object({ trail: z.array(latLonSchema) });
const goToSchema = z.object({ chosen: chosenGoToSchema.nullable() });
const tidesSchema = z.object({ stored: z.array(storedTideSchema) });
const weatherPlaceSchema = z.object({ last: placeSchema.nullable() });
const mobSchema = z.object({ event: mobEventSchema.nullable() });
const beaconsSchema = z.object({ unacknowledged: z.array(heardBeaconSchema) });
const engineMeterSchema = z.object({ ranMs: z.number().min(0), countedTo: z.number().nullable() });
const harbourModeSchema = z.object({ on: z.boolean(), origin: latLonSchema.nullable() });
/** `leftovers` is set while the tile store may hold tiles that no pack needs. */
const chartPacksSchema = z.object({ packs: z.array(chartPackSchema), leftovers: z.boolean() });
/** `leftovers` are grids whose files have still to be erased. */
const windIndexSchema = z.object({
  heads: z.array(gridHeadSchema),
  leftovers: z.array(gridHeadSchema),
});
/** The tracks whose points a GPX import is writing, ahead of their records. */
const importingSchema = z.object({ trackIds: z.array(trackSchema.shape.id) });

export type Stores = {
  disk: Disk;
  settings: Document<Settings>;
  lastFix: Document<z.infer<typeof lastFixSchema>>;
  navigation: Document<z.infer<typeof navigationSchema>>;
  goTo: Document<z.infer<typeof goToSchema>>;
  mob: Document<z.infer<typeof mobSchema>>;
  beacons: Document<z.infer<typeof beaconsSchema>>;
  harbourMode: Document<z.infer<typeof harbourModeSchema>>;
  tides: Document<z.infer<typeof tidesSchema>>;
  weatherPlace: Document<z.infer<typeof weatherPlaceSchema>>;
  anchorWatch: Document<AnchorWatch>;
  anchorTrail: Document<z.infer<typeof anchorTrailSchema>>;
  fuelCount: Document<FuelCount>;
  engineMeter: Document<z.infer<typeof engineMeterSchema>>;
  chartPacks: Document<z.infer<typeof chartPacksSchema>>;
  serverCharts: Document<ChartList>;
  windIndex: Document<z.infer<typeof windIndexSchema>>;
  importing: Document<z.infer<typeof importingSchema>>;
  routes: Collection<Route>;
  folders: Collection<Folder>;
  libraryView: Document<LibraryView>;
  marks: Collection<Mark>;
  crew: Collection<CrewMember>;
  watchSlots: Collection<WatchSlot>;
  vessels: Collection<Vessel>;
  tankReports: Collection<TankReport>;
  tracks: Collection<Track>;
  logEntries: Collection<LogEntry>;
};

export async function openStores(device: Device): Promise<Stores> {
  const disk = createDisk(device);
  const onTop = { sortIndex: routeSchema.shape.sortIndex.default(newestFirst(device.clock)) };
  return allOf<Stores>({
    disk,
    settings: openDocument(disk, 'settings.jsonl', settingsSchema, DEFAULT_SETTINGS),
    lastFix: openDocument(disk, 'last-fix.jsonl', lastFixSchema, { fix: null }),
    navigation: openDocument(disk, 'navigation.jsonl', navigationSchema, { passage: null }),
    goTo: openDocument(disk, 'go-to.jsonl', goToSchema, { chosen: null }),
    mob: openDocument(disk, 'mob.jsonl', mobSchema, { event: null }),
    beacons: openDocument(disk, 'beacons.jsonl', beaconsSchema, { unacknowledged: [] }),
    harbourMode: openDocument(disk, 'harbour-mode.jsonl', harbourModeSchema, {
      on: false,
      origin: null,
    }),
    tides: openDocument(disk, 'tides.jsonl', tidesSchema, { stored: [] }),
    weatherPlace: openDocument(disk, 'weather-place.jsonl', weatherPlaceSchema, { last: null }),
    anchorWatch: openDocument(disk, 'anchor.jsonl', anchorWatchSchema, NO_ANCHOR_WATCH),
    anchorTrail: openDocument(disk, 'anchor-trail.jsonl', anchorTrailSchema, { trail: [] }),
    fuelCount: openDocument(disk, 'fuel.jsonl', fuelCountSchema, NO_FUEL_COUNT),
    engineMeter: openDocument(disk, 'engine-meter.jsonl', engineMeterSchema, {
      ranMs: 0,
      countedTo: null,
    }),
    chartPacks: openDocument(disk, 'chart-packs.jsonl', chartPacksSchema, {
      packs: [],
      leftovers: false,
    }),
    serverCharts: openDocument(disk, 'server-charts.jsonl', chartListSchema, NO_CHARTS),
    windIndex: openDocument(disk, 'wind.jsonl', windIndexSchema, { heads: [], leftovers: [] }),
    importing: openDocument(disk, 'importing.jsonl', importingSchema, { trackIds: [] }),
    routes: openCollection(device, disk, 'routes.jsonl', routeSchema.extend(onTop)),
    folders: openCollection(device, disk, 'folders.jsonl', folderSchema.extend(onTop)),
    libraryView: openDocument(disk, 'library-view.jsonl', libraryViewSchema, DEFAULT_LIBRARY_VIEW),
    marks: openCollection(device, disk, 'marks.jsonl', markSchema),
    crew: openCollection(device, disk, 'crew.jsonl', crewMemberSchema),
    watchSlots: openCollection(device, disk, 'watches.jsonl', watchSlotSchema),
    vessels: openCollection(device, disk, 'vessel.jsonl', vesselSchema),
    tankReports: openCollection(device, disk, 'tank-reports.jsonl', tankReportSchema),
    tracks: openCollection(device, disk, 'tracks.jsonl', trackSchema),
    logEntries: openCollection(device, disk, 'log.jsonl', logEntrySchema, 'append'),
  });
}

async function allOf<T>(opening: { [K in keyof T]: T[K] | Promise<T[K]> }): Promise<T> {
  const entries = Object.entries(opening).map(async ([name, store]) => [name, await store]);
  return Object.fromEntries(await Promise.all(entries));
}
