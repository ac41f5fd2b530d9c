import { joined } from '../../i18n/joined';
import { ALARM_SOUNDS, type Alarm } from '../../lib/alarms/alarm';
import { SECOND_MS } from '../../lib/measures';
import { alarmText } from '../../presenters/alarmText';
import type { Base } from '../base';
import type { CurrentWording } from '../wording';

/** A notification sounds only once, and may be all that is heard if the system silences the app. */
const REMIND_MS = 15 * SECOND_MS;

/** Keeps one notification for each alarm that nobody has acknowledged. */
export function startAlarmNotifications(
  { device: { clock, notifications }, alarms, pulse }: Base,
  wording: CurrentWording,
): void {
  const shown = new Set<string>();
  let shownAt = clock.monotonic();
  const waiting = (): Alarm[] =>
    alarms.state.getState().alarms.filter((alarm) => !alarm.acknowledged);

  function show(alarm: Alarm): void {
    const { title, where, figures } = alarmText(alarm, wording.state.getState());
    shown.add(alarm.key);
    shownAt = clock.monotonic();
    notifications.show(
      alarm.key,
      { title, body: joined(where, ...figures) },
      ALARM_SOUNDS[alarm.cause.kind].tone,
    );
  }

  function reword(): void {
    const { t } = wording.state.getState();
    notifications.nameChannels((tone) => t(`watch.channels.${tone}`));
    waiting().forEach(show);
  }

  reword();
  wording.state.subscribe(reword);
  alarms.onRaise(show);
  pulse.onBeat(() => {
    if (clock.monotonic() - shownAt < REMIND_MS) return;
    const loudest = waiting().find(({ cause }) => ALARM_SOUNDS[cause.kind].repeats);
    if (loudest) show(loudest);
  });
  alarms.state.subscribe(() => {
    const wanted = new Set(waiting().map(({ key }) => key));
    for (const key of shown) {
      if (wanted.has(key)) continue;
      shown.delete(key);
      notifications.dismiss(key);
    }
  });
}
