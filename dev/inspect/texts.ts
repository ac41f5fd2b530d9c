import { CATALOGUES } from '../../src/i18n/catalogues';
import { createWording, type Wording } from '../../src/i18n/wording';
import { HOUR_MS, MINUTE_MS } from '../../src/lib/measures';
import { DEFAULT_SETTINGS, LANGUAGES, type Language } from '../../src/lib/settings';
import { momentText } from '../../src/presenters/planText';

type Text = { key: string; form?: string; text: string };
type Values = Record<string, string | number>;

/** Names that take or begin with an article or a vowel, one o'clock, and each kind of count. */
const CASES = [
  { name: 'Le Havre', hour: 17, day: 14, count: 2 },
  { name: 'Audierne', hour: 1, day: 1, count: 1 },
  { name: 'El Ferrol', hour: 0, day: 8, count: 0 },
  { name: 'Funchal', hour: 12, day: 21, count: 1200 },
];

/** Every text of a language. Both forms of a plural share their key. */
export function textsOf(language: Language): Text[] {
  function walk(node: string | object, path: string[]): Text[] {
    const key = path.join('.');
    if (typeof node === 'string') return [{ key, text: node }];
    if ('one' in node && 'other' in node) {
      return Object.entries(node).map(([form, text]) => ({ key, form, text: String(text) }));
    }
    return Object.entries(node).flatMap(([name, child]) => walk(child, [...path, name]));
  }
  return walk(CATALOGUES[language], []);
}

function valuesFor(
  { name, hour, day, count }: (typeof CASES)[number],
  wording: Wording,
): (key: string) => Values {
  const { t, format } = wording;
  const momentMs = new Date(2027, 5, day, hour, 40).getTime();
  const [time, later] = [momentMs, momentMs + 4 * HOUR_MS].map((ms) => format.time(ms));
  const date = format.date(momentMs);
  const position = format.position({ lat: 50.76, lon: -1.385 });
  const length = format.length(count).text;
  const duration = format.minutes(count).text;
  const each = (placeholders: string, value: string | number): Values =>
    Object.fromEntries(placeholders.split(' ').map((placeholder) => [placeholder, value]));

  const usual: Values = {
    ...each('name names station source from to', name),
    ...each('count days leg legs limit line most number page pages persons place places', count),
    ...each('after before factor force seconds size step steps zoom', count),
    ...each('volume capacity left level needed', format.volume(count).text),
    ...each('length range least', length),
    ...each('opens closes', `${t('tides.short.HW')}\u00a0+4`),
    ...each('percent reserve share', format.percent(15).text),
    ...each('degrees minutes tenths', t('emergency.digit.one')),
    address: 'alidade.example.org',
    age: format.age(count * MINUTE_MS),
    angle: format.angle(count).spoken,
    beacon: t('alarms.beacon.mob', { mmsi: format.mmsi('972123456') }),
    bearing: format.bearing(80).text,
    callSign: 'MZQX7',
    date,
    datum: 'LAT',
    details: t('gpx.update.detail.notes'),
    direction: 'SW',
    distance: format.distance(count).text,
    duration,
    entry: t('logbook.manoeuvre.reef'),
    example: format.bearing(80).text,
    field: t('common.name'),
    hemisphere: t('emergency.hemisphere.W'),
    job: t('watch.fault.jobs.anchor'),
    key: '7K3M-Q9XD',
    mmsi: format.mmsi('972123456'),
    moment: momentText(momentMs, wording),
    offset: 'UTC+1',
    position,
    rate: format.fuelRate(count).text,
    reason: t('backend.busy'),
    speed: format.speed(count).text,
    text: 'SART ACTIVE',
    turn: t('tides.short.HW'),
    time,
    times: `${time}–${later}`,
    toFull: t('vessel.refuel.toFull'),
    true: t('units.degreesTrue.symbol'),
    unit: t('units.knots.symbol'),
    version: '1.0.0',
    when: day < 15 ? time : date,
    where: t('alarms.where.portBow', { distance: format.distance(count).text }),
  };
  const unusual: Record<string, Values> = {
    'ais.summary': { time: duration },
    'ais.list.approach': { time: duration },
    'alarms.tcpa': { time: duration },
    'anchor.change.radius': each('from to', length),
    'anchor.point.hint': { step: length },
    'packs.holds.charts': { names: 'Rudee Inlet, Le Havre' },
    'packs.list.extent': each('from to', count),
    'plan.gate.open': { from: time, to: later },
    'plan.gate.uncertain': { from: time, to: later },
    'wind.grib.corners': each('from to', position),
  };
  return (key) => ({ ...usual, ...unusual[key] });
}

/** Every text as the app words it, once for each case that makes it read differently. */
export function filledTexts(language: Language): Text[] {
  const wording = createWording({ language, preferred: [], units: DEFAULT_SETTINGS.units });
  const t = wording.t as (key: string, values: Values) => string;
  const cases = CASES.map((each) => valuesFor(each, wording));
  const keys = new Set(textsOf(language).map(({ key }) => key));
  return [...keys].flatMap((key) =>
    [...new Set(cases.map((valuesOf) => t(key, valuesOf(key))))].map((text) => ({ key, text })),
  );
}

export function inspectTexts(code: string, print: (row: object) => void): void {
  const language = LANGUAGES.find((each) => each === code);
  if (!language) throw new Error(`The languages are ${LANGUAGES.join(', ')}.`);
  filledTexts(language).forEach(print);
}
