import { alarmText } from '../i18n/alarmText';
import type { Alarm } from '../lib/alarms/alarm';
import type { Base } from './base';
import type { CurrentWording } from './wording';

/** Keeps one notification for each alarm that nobody has acknowledged. */
export function startAlarmNotifications(
  { device: { notifications }, alarms }: Base,
  wording: CurrentWording,
): void {
  const shown = new Set<string>();
  const waiting = (): Alarm[] =>
    alarms.state.getState().alarms.filter((alarm) => !alarm.acknowledged);

  function show(alarm: Alarm): void {
    const { title, figures } = alarmText(alarm, wording.state.getState());
    shown.add(alarm.key);
    notifications.show(alarm.key, { title, body: figures.join(' · ') });
  }

  function reword(): void {
    notifications.nameChannel(wording.state.getState().t('alarms.channel'));
    waiting().forEach(show);
  }

  reword();
  wording.state.subscribe(reword);
  alarms.onRaise(show);
  alarms.state.subscribe(() => {
    const wanted = new Set(waiting().map(({ key }) => key));
    for (const key of shown) {
      if (wanted.has(key)) continue;
      shown.delete(key);
      notifications.dismiss(key);
    }
  });
}
