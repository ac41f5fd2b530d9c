import type { Backend } from './backend';
import type { TileSet } from './charts/tile';
import type { Printout } from './printout';
import type { PlainHttp } from './serverAddress';
import type { GatewayAddress } from './settings';

/** Ends a subscription, a timer or a connection. */
export type Stop = () => void;

export type Clock = {
  /** UTC milliseconds, for whatever outlives a restart. */
  now(): number;
  /** Milliseconds for running intervals: they count sleep, and ignore a clock that is set. */
  monotonic(): number;
  /** May pause in the background, so nothing may depend on it alone. */
  everySecond(tick: () => void): Stop;
  /** Resolves once waiting fixes, timers and taps have had their turn. */
  nextTurn(): Promise<void>;
};

/** One reading from a receiver. Unknown is null, never 0. */
export type Reading = {
  lat: number;
  lon: number;
  sogKn: number | null;
  cogDeg: number | null;
  accuracyM: number | null;
};

export type Access = 'unasked' | 'granted' | 'denied';

export type NotificationText = { title: string; body: string };

/** No location, only an approximate one, a system that refuses, or an iPad without its own GPS. */
export type BackgroundLimit = 'location' | 'precision' | 'refused' | 'noGps';

/** Keeps the app running and the readings coming while the screen is locked. */
type Background = {
  /** Android shows the text for as long as background mode lasts. Null ends it. */
  keepRunning(text: NotificationText | null): void;
  /** Reports at once and on each change what stands in the way. */
  onLimit(listener: (limit: BackgroundLimit | null) => void): Stop;
};

export type PositionSource = {
  /** Shows the system's prompt. Its outcome reaches the subscriber. */
  request(): Promise<void>;
  /** Never prompts. Reports the access at once and on each change, and readings while granted. */
  subscribe(subscriber: {
    onAccess(access: Access): void;
    /** `ageMs` is how long ago it was measured: systems hand over cached and batched readings. */
    onReading(reading: Reading, ageMs: number): void;
  }): Stop;
  /** Opens the system's settings for the app, where there are any. */
  openSettings: (() => void) | null;
  /** Null in a browser, which gives a page no position once the screen is off. */
  background: Background | null;
};

export type GatewayListener = {
  /** One character for each byte. Chunks may split anywhere. */
  onData(chunk: string): void;
  /** The socket failed or was closed by the other side. Called at most once, never after Stop. */
  onClose(): void;
};

export type Gateway = { open(address: GatewayAddress, listener: GatewayListener): Stop };

/** Text files under the app's own folder. Paths use "/", and folders appear as needed. */
export type Files = {
  /** Resolves once no other tab uses the files. Calls `onWait` first if one does. */
  lock(onWait: () => void): Promise<void>;
  /** Null if there is no such file. */
  read(path: string): Promise<string | null>;
  exists(path: string): Promise<boolean>;
  /** The names of the files and folders right inside it. None if there is no such folder. */
  list(folder: string): Promise<string[]>;
  write(path: string, text: string): Promise<void>;
  /** Creates the file if need be, and costs the same at any length. */
  append(path: string, text: string): Promise<void>;
  /** Replaces `to`. Not atomic on phones. */
  move(from: string, to: string): Promise<void>;
  /** Does nothing if there is no such file. */
  remove(path: string): Promise<void>;
};

export const ALARM_TONES = ['distress', 'collision', 'anchor', 'warning'] as const;
export type AlarmTone = (typeof ALARM_TONES)[number];
export type Tone = AlarmTone | 'waypoint';

export type Sound = {
  playOnce(tone: Tone): void;
  /**
   * Repeats one tone until it is called with another, or with null. It is called each second, and
   * then starts again whatever failed to start or has been paused, one-off tones too.
   */
  repeat(tone: Tone | null): void;
  /** Reports at once and on each change whether the system would keep an alarm silent. */
  onBlocked(listener: (blocked: boolean) => void): Stop;
};

export type Notifications = {
  /** Shows the system's prompt, if it has not been answered. */
  request(): Promise<void>;
  /** Never prompts. Reports the access soon, and again whenever it may have changed. */
  onAccess(listener: (access: Access) => void): Stop;
  /** Names each tone's channel in the system's settings. */
  nameChannels(nameOf: (tone: AlarmTone) => string): void;
  /** Shows an alarm while the app is out of sight. The same id replaces the earlier text. */
  show(id: string, text: NotificationText, tone: AlarmTone): void;
  /** Has the system warn after a delay, even if the app has died. The same id starts it anew. */
  warnAfter(id: string, text: NotificationText, delayMs: number): void;
  /** Takes it away, whether it is shown or still to come. */
  dismiss(id: string): void;
};

/** A file that the user chose, shaped like a browser's. Its size, in bytes, is known unread. */
export type PickedFile = { name: string; size: number; arrayBuffer(): Promise<ArrayBuffer> };

export type SharedFile = { name: string; mediaType: string; content: string | Uint8Array };

/** The body must stand alone, as messaging apps drop the subject. */
export type SharedText = { subject: string; body: string };

type SendText = (message: SharedText) => Promise<void>;

/** Each call rejects if it fails. A share sheet that the user closes is no failure. */
export type Share = {
  /** The share sheet on phones, and a download in browsers. */
  file(file: SharedFile): Promise<void>;
  /** Many desktop browsers have no share sheet. */
  text: { openSheet: SendText } | { copy: SendText; mail: SendText };
};

export type Pdf = {
  /** Sets the document on A4 pages, with no network. */
  render(printout: Printout): Promise<Uint8Array>;
};

export type TileLayer = 'base' | 'seamarks' | 'satellite';

export type Credit = { text: string; url: string | null };

export type TileAnswer = { status: number; bytes: Uint8Array; retryAfter: string | null };

export type TileSource = {
  /** The build's `{z}/{x}/{y}` addresses. Satellite is null without a Mapbox token. */
  templates: { base: string; seamarks: string; satellite: string | null };
  credits: Record<TileLayer, Credit[]>;
  /** Follows no redirect. Rejects if no whole answer comes in time. */
  fetch(url: string, signal: AbortSignal): Promise<TileAnswer>;
  /** Whether a map would soon get a picture from there. With 'no-cache' the server must answer. */
  canShow(url: string, cache: 'default' | 'no-cache'): Promise<boolean>;
};

/** Tiles on the device, under keys such as `base/8/127/85`. */
export type TileStore = {
  /** The `{z}/{x}/{y}` address at which the map finds them. */
  template(set: TileSet): string;
  /** In bytes. Null if it is not stored. */
  sizeOf(key: string): Promise<number | null>;
  /** All or nothing. A tile of no bytes counts as stored, and draws nothing. */
  put(key: string, bytes: Uint8Array): Promise<void>;
  /** Passes over those that are not stored. */
  remove(keys: readonly string[]): Promise<void>;
};

/** The sync key, kept apart from the files. */
export type Secrets = {
  /** Null if there is none. A locked phone may reject: ask again later, and never wait at start-up. */
  readKey(): Promise<string | null>;
  writeKey(key: string): Promise<void>;
  eraseKey(): Promise<void>;
  /** From the system's secure generator. */
  randomBytes(count: number): Uint8Array;
};

export type Locales = {
  /** The user's language tags, best first. */
  preferred(): string[];
  subscribe(onChange: () => void): Stop;
};

/** All that the app knows of the world. The entry point builds it and hands it in. */
export type Device = {
  clock: Clock;
  newId(): string;
  locales: Locales;
  position: PositionSource;
  /** Null in a browser, which cannot open sockets. */
  gateway: Gateway | null;
  files: Files;
  secrets: Secrets;
  /** Opens the system's file picker. Null if the user closes it. */
  pickFile(): Promise<PickedFile | null>;
  /** Reports each file that another app opens with this one, also the one that started it. */
  onOpenFile(listener: (file: PickedFile) => void): Stop;
  share: Share;
  pdf: Pdf;
  /** The build's server. Services call the one that `Server` gives them. */
  backend: Backend;
  servers: { at(address: string): Backend; plainHttp: PlainHttp };
  tiles: TileSource;
  tileStore: TileStore;
  /** The bytes of `assets/coast.zip`. */
  readCoast(): Promise<Uint8Array>;
  sound: Sound;
  notifications: Notifications;
};
