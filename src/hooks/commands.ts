import type { PlainKey } from '../i18n/keys';

type Listing = {
  words: PlainKey;
  /** "Mod" is Ctrl, or ⌘ on a Mac. Browsers keep Mod+N, Mod+T and Mod+W to themselves. */
  keys?: readonly string[];
  /** Runs again while its key is held. */
  repeats?: boolean;
};

const LISTINGS = {
  newRoute: { words: 'routes.new', keys: ['N'] },
  saveRoute: { words: 'routes.editor.save', keys: ['Mod', 'S'] },
  importGpx: { words: 'gpx.import', keys: ['Mod', 'O'] },
  exportRoute: { words: 'gpx.export.route', keys: ['Mod', 'E'] },
  exportAll: { words: 'gpx.export.all' },
  undo: { words: 'common.undo', keys: ['Mod', 'Z'], repeats: true },
  editRoute: { words: 'routes.edit', keys: ['E'] },
  renameRoute: { words: 'routes.rename', keys: ['F2'] },
  reverseRoute: { words: 'library.reverse' },
  joinRoutes: { words: 'library.join.title', keys: ['J'] },
  deleteRoute: { words: 'routes.delete' },
  chart: { words: 'shell.areas.chart', keys: ['1'] },
  voyage: { words: 'shell.areas.voyage', keys: ['2'] },
  logbook: { words: 'shell.areas.logbook', keys: ['3'] },
  safety: { words: 'shell.areas.safety', keys: ['4'] },
  settings: { words: 'settings.title' },
  ruler: { words: 'desktop.ruler.title', keys: ['R'] },
  zoomIn: { words: 'chart.zoomIn', keys: ['+'], repeats: true },
  zoomOut: { words: 'chart.zoomOut', keys: ['-'], repeats: true },
  wholeRoute: { words: 'routes.showWhole', keys: ['0'] },
  // Two keys, as one stray press must not light up the screen at night.
  night: { words: 'settings.night.title', keys: ['Shift', 'D'] },
  keys: { words: 'desktop.keys.title', keys: ['?'] },
  instruments: { words: 'settings.help.title' },
  about: { words: 'settings.about.title' },
} satisfies Record<string, Listing>;

export type CommandName = keyof typeof LISTINGS;

export const COMMANDS: Record<CommandName, Listing> = LISTINGS;

export type Menu = { name: 'file' | 'edit' | 'view' | 'help'; groups: CommandName[][] };

export const MENUS: Menu[] = [
  {
    name: 'file',
    groups: [['newRoute', 'saveRoute'], ['importGpx', 'exportRoute', 'exportAll'], ['settings']],
  },
  {
    name: 'edit',
    groups: [['undo'], ['editRoute', 'renameRoute', 'reverseRoute', 'joinRoutes'], ['deleteRoute']],
  },
  {
    name: 'view',
    groups: [
      ['chart', 'voyage', 'logbook', 'safety'],
      ['zoomIn', 'zoomOut', 'wholeRoute'],
      ['ruler', 'night'],
    ],
  },
  { name: 'help', groups: [['keys', 'instruments'], ['about']] },
];
