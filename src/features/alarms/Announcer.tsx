import { useEffect, type ReactNode } from 'react';

import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import type { Wording } from '../../i18n/wording';
import type { Announcement } from '../../services/announcements';
import { useToast } from '../../ui';

function worded(news: Announcement, { t, format }: Wording): string {
  switch (news.kind) {
    case 'waypoint':
    case 'arrived':
      return t(`shell.news.${news.kind}`, { name: news.name });
    case 'harbourModeEnded':
      return t('shell.news.harbourModeEnded');
    case 'fuelEstimated':
      return t('shell.news.fuelEstimated', { volume: format.volume(news.litres).text });
  }
}

/** Shows the services' announcements as toasts. */
export function Announcer(): ReactNode {
  const { announcements } = useServices();
  const wording = useWording();
  const toast = useToast();
  useEffect(
    () => announcements.listen((news) => toast({ text: worded(news, wording) })),
    [announcements, toast, wording],
  );
  return null;
}
