import { useEffect } from 'react';

import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../hooks/useWording';
import { joined } from '../../../i18n/joined';
import type { Wording } from '../../../i18n/wording';
import { STATIONARY_KN } from '../../../lib/ais/approach';
import type { Announcement } from '../../../services/announcements';
import { useToast } from '../../../ui';

function worded(news: Announcement, { t, format }: Wording): string {
  switch (news.kind) {
    case 'waypoint':
    case 'arrived':
      return news.name ? t(`shell.news.${news.kind}`, { name: news.name }) : t('cockpit.arrived');
    case 'harbourModeOn':
      return joined(
        t('ais.harbourMode.title'),
        t('ais.harbourMode.text', { speed: format.speed(STATIONARY_KN).text }),
      );
    case 'harbourModeEnded':
      return t('shell.news.harbourModeEnded');
    case 'howToRestart':
      return t('watch.fault.how');
    case 'gatewayBack':
      return t('shell.news.gatewayBack');
    case 'fuelEstimated':
      return t('shell.news.fuelEstimated', { volume: format.volume(news.litres).text });
  }
}

/** Shows each announcement in a toast. */
export function Announcer(): null {
  const { announcements, harbourMode } = useServices();
  const wording = useWording();
  const toast = useToast();
  useEffect(
    () =>
      announcements.listen((news) => {
        // Its button lies next to Acknowledge, and a slip of the finger would silence a ship ahead.
        const onUndo =
          news.kind === 'harbourModeOn' ? (): void => harbourMode.set(false) : undefined;
        toast({ text: worded(news, wording), atTop: true, onUndo, aside: !onUndo });
      }),
    [announcements, harbourMode, toast, wording],
  );
  return null;
}
