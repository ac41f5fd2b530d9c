import { useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../hooks/useWording';
import { joined } from '../../../i18n/joined';
import { ALARM_SOUNDS, type AlarmCause, type AlarmKind } from '../../../lib/alarms/alarm';
import { alarmText } from '../../../presenters/alarmText';
import { storedSubjects } from '../../../presenters/storageText';
import type { ColorName } from '../../../theme';
import type { IconName } from '../../../ui';
import { useSounding } from './useSounding';

/** On a lower screen, the banner and a notice together would leave nothing of the chart. */
const ROOM_UNDER_BANNER_FROM_HEIGHT = 700;

/** Something that is wrong for as long as it shows, but makes no sound. */
export type Notice = {
  id: string;
  icon: IconName;
  color: ColorName;
  title: string;
  detail: string;
  /** Tells what a tap does. */
  actionIcon: IconName;
  onPress: () => void;
};

function useSoundNotices(): Notice[] {
  const { t } = useWording();
  const { sound, alarms } = useServices();
  const [blocked, setBlocked] = useState(false);
  useEffect(() => sound.onBlocked(setBlocked), [sound]);
  if (!blocked) return [];
  return [
    {
      id: 'soundBlocked',
      icon: 'volume-off',
      color: 'warning',
      title: t('shell.soundBlocked.title'),
      detail: t('shell.soundBlocked.text'),
      actionIcon: 'volume-high',
      onPress: () => alarms.test('waypoint'),
    },
  ];
}

function useAcknowledgedAlarms(): Notice[] {
  const wording = useWording();
  const { alarms, announcements } = useServices();
  const { openAis, openAnchor, openPosition, openTarget, openVessel } = useOpenScreen();

  function openSubject(cause: AlarmCause): void {
    if (cause.kind === 'anchor' || cause.kind === 'anchorAccuracy') return openAnchor();
    if (cause.kind === 'fault') return announcements.emit({ kind: 'howToRestart' });
    if (cause.kind === 'fuel') return openVessel();
    if (cause.kind === 'positionLost') return openPosition();
    if ('mmsi' in cause) return openTarget(cause.mmsi);
    openAis();
  }

  const advice: Partial<Record<AlarmKind, string>> = {
    gatewayLost: wording.t('ais.retrying'),
    fault: wording.t('watch.fault.text'),
  };

  // A running MOB stays in view on its own button.
  return useStore(alarms.state)
    .alarms.filter(({ acknowledged, cause }) => acknowledged && cause.kind !== 'mob')
    .map((alarm) => {
      const { title, where, figures } = alarmText(alarm, wording);
      const clearing = alarm.cause.kind === 'collision' && alarm.cause.clearing;
      // One line has no room for both.
      const detail = joined(...figures) || joined(where);
      return {
        id: alarm.key,
        icon: 'alert-outline',
        color: ALARM_SOUNDS[alarm.cause.kind].repeats && !clearing ? 'port' : 'warning',
        title,
        detail: advice[alarm.cause.kind] ?? detail,
        actionIcon: 'chevron-right',
        onPress: () => openSubject(alarm.cause),
      };
    });
}

function useBackgroundNotices(): Notice[] {
  const { t } = useWording();
  const { backgroundMode } = useServices();
  return useStore(backgroundMode.state).limits.map((limit) => ({
    id: `watch-${limit}`,
    icon: limit === 'notifications' ? 'bell-off-outline' : 'shield-alert-outline',
    color: 'warning',
    title: t(`watch.limits.${limit}.title`),
    detail: t(`watch.limits.${limit}.text`),
    ...(limit === 'noGps'
      ? { actionIcon: 'close', onPress: () => backgroundMode.accept(limit) }
      : { actionIcon: 'chevron-right', onPress: () => backgroundMode.lift(limit) }),
  }));
}

function useFuelNotices(): Notice[] {
  const { t } = useWording();
  const { openVessel } = useOpenScreen();
  const { fuel } = useServices();
  const asks = useStore(fuel.state, ({ tank, offers }) => !!tank && offers.length > 0);
  const ashore = useStore(fuel.state, (now) => !!now.tank && now.ashore);
  if (!asks && !ashore) return [];
  return [
    {
      id: ashore ? 'fuelAshore' : 'fuelOffer',
      icon: 'gas-station-outline',
      color: 'warning',
      title: t(ashore ? 'vessel.engine.title' : 'vessel.offer.title'),
      detail: t(ashore ? 'vessel.engine.ashore' : 'vessel.offer.notice'),
      actionIcon: 'chevron-right',
      onPress: openVessel,
    },
  ];
}

function useStorageNotices(): Notice[] {
  const wording = useWording();
  const { t } = wording;
  const { disk } = useServices();
  const { writeFailed, troubles } = useStore(disk.state);
  const found = [...new Set(troubles.map(({ trouble }) => trouble))];
  const pathsWith = (problem: string): string[] =>
    troubles.filter(({ trouble }) => trouble === problem).map(({ path }) => path);
  return (writeFailed ? (['writeFailed', ...found] as const) : found).map((problem) => ({
    id: problem,
    icon: 'content-save-alert-outline',
    color: 'warning',
    title: t(`shell.storage.${problem}.title`),
    detail: joined(storedSubjects(pathsWith(problem), wording), t(`shell.storage.${problem}.text`)),
    ...(problem === 'writeFailed'
      ? { actionIcon: 'refresh', onPress: () => void disk.flush() }
      : { actionIcon: 'close', onPress: () => disk.dismiss(problem) }),
  }));
}

/** Most pressing first. Blocked sound leads, since it would silence the next alarm. */
export function useNotices(): Notice[] {
  const sound = useSoundNotices();
  const others = [
    ...useAcknowledgedAlarms(),
    ...useBackgroundNotices(),
    ...useStorageNotices(),
    ...useFuelNotices(),
  ];
  const low = useWindowDimensions().height < ROOM_UNDER_BANNER_FROM_HEIGHT;
  return useSounding() && low ? sound : [...sound, ...others];
}
