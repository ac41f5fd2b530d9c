import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useServer } from '../../hooks/useServer';
import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import { joined } from '../../i18n/joined';
import { LANGUAGE_NAMES } from '../../i18n/locale';
import { hostOf } from '../../lib/charts/address';
import { Card, Row } from '../../ui';
import { useSyncSummary } from './sync/useSyncSummary';
import { TOPIC_NAMES, TOPICS, type Topic } from './topics';

const MEASURES = ['speed', 'distance', 'volume', 'length'] as const;

type Props = { selected: Topic | null; onOpen: (topic: Topic) => void };

export function TopicList({ selected, onOpen }: Props): ReactNode {
  const { t, format, language } = useWording();
  const { appearance, night } = useStore(useServices().settings.state);
  const summaries: Record<Topic, string> = {
    language: LANGUAGE_NAMES[language],
    units: joined(...MEASURES.map(format.unit)),
    appearance: t(night ? 'settings.night.title' : `settings.appearance.${appearance}`),
    charts: t('settings.charts.summary'),
    alarms: t('settings.alarms.summary'),
    server: hostOf(useServer().address) ?? t('backend.address.none'),
    sync: useSyncSummary().label,
    help: t('settings.help.summary'),
    about: t('settings.about.summary'),
  };
  return (
    <Card list>
      {TOPIC_NAMES.map((topic) => (
        <Row
          key={topic}
          icon={TOPICS[topic].icon}
          title={t(`settings.${topic}.title`)}
          subtitle={summaries[topic]}
          selected={topic === selected}
          onPress={() => onOpen(topic)}
        />
      ))}
    </Card>
  );
}
