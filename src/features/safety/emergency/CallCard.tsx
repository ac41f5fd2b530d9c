import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { LANGUAGE_NAMES } from '../../../i18n/locale';
import type { Wording } from '../../../i18n/wording';
import { maydayCall, type CallFacts } from '../../../presenters/mayday';
import { Card, Text } from '../../../ui';

type Props = { facts: CallFacts; wording: Wording };

/** The call in one language, which need not be the app's, so screen readers are told which. */
export function CallCard({ facts, wording }: Props): ReactNode {
  const { language } = wording;
  const voice = Platform.select<object>({
    web: { lang: language },
    default: { accessible: true, accessibilityLanguage: language },
  });
  return (
    <Card title={LANGUAGE_NAMES[language]} testID="emergency-call">
      {maydayCall(facts, wording).map(({ text, words }, line) => (
        <View key={line} {...voice}>
          <Text variant="heading" color={line === 0 ? 'port' : 'text'}>
            {text}
          </Text>
          {words ? (
            <Text variant="strong" color="accent">
              {words}
            </Text>
          ) : null}
        </View>
      ))}
    </Card>
  );
}
