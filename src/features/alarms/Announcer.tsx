import { useEffect, useState, type ReactNode } from 'react';

import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import type { Wording } from '../../i18n/wording';
import type { Announcement } from '../../services/announcements';
import { Toast, type ToastMessage } from '../../ui';

function worded(news: Announcement, { t, format }: Wording): string {
  switch (news.kind) {
    case 'waypoint':
    case 'arrived':
      return news.name ? t(`shell.news.${news.kind}`, { name: news.name }) : t('cockpit.arrived');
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

/** Shows the services' announcements in a toast of their own, which displaces no offer to undo. */
export function Announcer(): ReactNode {
  const { announcements } = useServices();
  const wording = useWording();
  const [message, setMessage] = useState<ToastMessage | null>(null);
  useEffect(
    () => announcements.listen((news) => setMessage({ text: worded(news, wording), atTop: true })),
    [announcements, wording],
  );
  return message && <Toast message={message} onDone={() => setMessage(null)} />;
}
