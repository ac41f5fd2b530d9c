import type { ReactNode } from 'react';
import { Linking } from 'react-native';

import { useWording } from '../../../hooks/useWording';
import { EMERGENCY_NUMBERS } from '../../../lib/emergency';
import { Card, Icon, Row, useToast } from '../../../ui';

export function NumbersCard(): ReactNode {
  const { t } = useWording();
  const toast = useToast();

  function dial(number: string): void {
    Linking.openURL(`tel:${number.replaceAll(' ', '')}`).catch(() =>
      toast({ text: t('emergency.phone.cannotCall', { number }) }),
    );
  }

  return (
    <Card list title={t('emergency.phone.title')}>
      {EMERGENCY_NUMBERS.map(({ service, number }) => (
        <Row
          key={service}
          title={number}
          subtitle={t(`emergency.phone.${service}`)}
          trailing={<Icon name="phone" color="accent" />}
          onPress={() => dial(number)}
        />
      ))}
    </Card>
  );
}
