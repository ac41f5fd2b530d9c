import {
  CommonActions,
  useNavigation,
  useRoute,
  type StaticScreenProps,
} from '@react-navigation/native';
import type { ReactNode } from 'react';

import { TopicList } from '../../features/settings/TopicList';
import { TOPIC_NAMES, TOPICS, type Topic } from '../../features/settings/topics';
import { useLayout } from '../../hooks/useLayout';
import type { OriginParams } from '../../hooks/useOpenScreen';
import { useWording } from '../../hooks/useWording';
import { Screen, Split } from '../../ui';

/** The topic comes from a link, so it may be anything. */
type Props = StaticScreenProps<(OriginParams & { topic?: string }) | undefined>;

/** A topic opens beside the list where there is room, and otherwise as a screen of its own. */
export function SettingsScreen({ route: { params } }: Props): ReactNode {
  const { t } = useWording();
  const { split, navigation: bar } = useLayout();
  const navigation = useNavigation();
  const ownScreen = useRoute().name === 'SettingsTopic';
  const shown = TOPIC_NAMES.find((name) => name === params?.topic) ?? TOPIC_NAMES[0];
  const { Body } = TOPICS[shown];

  function open(topic: Topic): void {
    if (split) navigation.dispatch(CommonActions.setParams({ topic }));
    else navigation.navigate('Settings', { screen: 'SettingsTopic', params: { topic } });
  }

  function close(): void {
    if (ownScreen) navigation.goBack();
    else navigation.dispatch(CommonActions.setParams({ topic: undefined }));
  }

  return (
    <Split
      // A topic that was opened beside the list stays open when the device is turned upright.
      detailOpen={ownScreen || params?.topic !== undefined}
      list={
        <Screen
          title={t('settings.title')}
          onBack={bar === 'tabBar' ? navigation.goBack : undefined}
        >
          <TopicList selected={split ? shown : null} onOpen={open} />
        </Screen>
      }
      detail={
        <Screen key={shown} title={t(`settings.${shown}.title`)} onBack={split ? undefined : close}>
          <Body />
        </Screen>
      }
    />
  );
}
