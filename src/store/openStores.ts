import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { chartListSchema, type ChartList } from '../../contract/charts';
import {
  crewMemberSchema,
  folderSchema,
  fuelEntrySchema,
  fuelUseSchema,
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
  type FuelEntry,
  type FuelUse,
  type LogEntry,
  type Mark,
  type Route,
  type Stamp,
  type TankReport,
  type Track,
  type Vessel,
  type WatchSlot,
} from '../../contract/records';
import { heardBeaconSchema } from '../lib/ais/beacon';
import { anchorWatchSchema, NO_ANCHOR_WATCH, type AnchorWatch } from '../lib/anchor/swing';
import { NO_CHARTS } from '../lib/backend';
import { extentSchema } from '../lib/charts/extent';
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
import { downloadSchema } from '../lib/wind/downloads';
import { gridHeadSchema } from '../lib/wind/grid';
import { openAnchorTrail, type AnchorTrailFile } from './anchorTrail';
import { openCollection, type Collection } from './collection';
import { createDisk, type Disk } from './disk';
import { openDocument, withDefaults, type Document } from './document';
import type { Readable } from './readable';

const lastFixSchema = z.object({ fix: pastFixSchema.nullable() });
const navigationSchema = z.object({ passage: passageSchema.nullable() });
const goToSchema = z.object({ chosen: chosenGoToSchema.nullable() });
const tidesSchema = z.object({ stored: z.array(storedTideSchema) });
const weatherPlaceSchema = z.object({
  last: placeSchema.nullable(),
  /** Whether `last` is shown even though the boat's position is known. */
  isChosen: z.boolean().default(false),
  downloads: z.array(downloadSchema).default([]),
});
const mobSchema = z.object({ event: mobEventSchema.nullable() });
const beaconsSchema = z.object({ unacknowledged: z.array(heardBeaconSchema) });
const engineMeterSchema = z.object({
  ranMs: z.number().min(0),
  countedTo: z.number().nullable(),
  /** Its track was ended, whatever a damaged list of tracks may say. */
  ended: z.boolean().default(false),
});
const harbourModeSchema = z.object({ on: z.boolean(), origin: latLonSchema.nullable() });
export const PACKS_FILE = 'chart-packs.jsonl';
/** `erasing` holds deleted and replaced packs until the tiles that only they had are erased. */
const chartPacksSchema = z.object({
  packs: z.array(chartPackSchema),
  erasing: z.array(extentSchema).default([]),
});
/** `leftovers` are grids whose files have still to be erased. */
const windIndexSchema = z.object({
  heads: z.array(gridHeadSchema),
  leftovers: z.array(gridHeadSchema),
});
/** The tracks whose points a GPX import is writing, ahead of their records. */
const importingSchema = z.object({ trackIds: z.array(trackSchema.shape.id) });

export type Stores = {
  disk: Disk;
  /** Whether any collection is still being read. */
  reading: Readable<{ loading: boolean }>;
  collections: Pick<Collection<Stamp>, 'whenLoaded' | 'purge'>[];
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
  anchorTrail: AnchorTrailFile;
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
  fuelEntries: Collection<FuelEntry>;
  fuelUse: Collection<FuelUse>;
  tankReports: Collection<TankReport>;
  tracks: Collection<Track>;
  logEntries: Collection<LogEntry>;
};

export async function openStores(device: Device): Promise<Stores> {
  const disk = createDisk(device);
  const onTop = { sortIndex: routeSchema.shape.sortIndex.default(newestFirst(device.clock)) };
  const collections = {
    routes: openCollection(device, disk, 'routes.jsonl', routeSchema.extend(onTop)),
    folders: openCollection(device, disk, 'folders.jsonl', folderSchema.extend(onTop)),
    marks: openCollection(device, disk, 'marks.jsonl', markSchema),
    crew: openCollection(device, disk, 'crew.jsonl', crewMemberSchema),
    watchSlots: openCollection(device, disk, 'watches.jsonl', watchSlotSchema),
    vessels: openCollection(device, disk, 'vessel.jsonl', vesselSchema),
    fuelEntries: openCollection(device, disk, 'fuel-entries.jsonl', fuelEntrySchema),
    fuelUse: openCollection(device, disk, 'fuel-use.jsonl', fuelUseSchema),
    tankReports: openCollection(device, disk, 'tank-reports.jsonl', tankReportSchema),
    tracks: openCollection(device, disk, 'tracks.jsonl', trackSchema),
    logEntries: openCollection(device, disk, 'log.jsonl', logEntrySchema),
  };
  const all = Object.values(collections);
  const isLoading = (): boolean => all.some(({ state }) => state.getState().loading);
  const reading = createStore(() => ({ loading: true }));
  for (const each of all) each.whenLoaded(() => reading.setState({ loading: isLoading() }));

  const stores = await allOf<Stores>({
    disk,
    reading,
    collections: all,
    ...collections,
    settings: openDocument(
      disk,
      'settings.jsonl',
      settingsSchema,
      DEFAULT_SETTINGS,
      withDefaults(settingsSchema, DEFAULT_SETTINGS),
    ),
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
    weatherPlace: openDocument(disk, 'weather-place.jsonl', weatherPlaceSchema, {
      last: null,
      isChosen: false,
      downloads: [],
    }),
    anchorWatch: openDocument(disk, 'anchor.jsonl', anchorWatchSchema, NO_ANCHOR_WATCH),
    anchorTrail: openAnchorTrail(disk),
    fuelCount: openDocument(disk, 'fuel.jsonl', fuelCountSchema, NO_FUEL_COUNT),
    engineMeter: openDocument(disk, 'engine-meter.jsonl', engineMeterSchema, {
      ranMs: 0,
      countedTo: null,
      ended: false,
    }),
    chartPacks: openDocument(disk, PACKS_FILE, chartPacksSchema, {
      packs: [],
      erasing: [],
    }),
    serverCharts: openDocument(disk, 'server-charts.jsonl', chartListSchema, NO_CHARTS),
    windIndex: openDocument(disk, 'wind.jsonl', windIndexSchema, { heads: [], leftovers: [] }),
    importing: openDocument(disk, 'importing.jsonl', importingSchema, { trackIds: [] }),
    libraryView: openDocument(disk, 'library-view.jsonl', libraryViewSchema, DEFAULT_LIBRARY_VIEW),
  });
  // No alarm needs the log, and it is by far the longest file.
  await Promise.all(all.filter((each) => each !== stores.logEntries).map(({ opened }) => opened));
  return stores;
}

/** Resolves once every collection has been read. */
export async function untilLoaded({ collections }: Stores): Promise<void> {
  for (const each of collections) await new Promise<void>(each.whenLoaded);
}

async function allOf<T>(opening: { [K in keyof T]: T[K] | Promise<T[K]> }): Promise<T> {
  const entries = Object.entries(opening).map(async ([name, store]) => [name, await store]);
  return Object.fromEntries(await Promise.all(entries));
}
