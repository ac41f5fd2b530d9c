import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import { STATIONARY_KN } from '../../lib/ais/approach';
import { space } from '../../theme';
import { Card, Dot, Note, Row, SwitchRow } from '../../ui';
import { LimitPresets } from './LimitPresets';
import { useAisSummary } from './useAisSummary';

type Props = { onOpenSettings: () => void };

/** All that decides whether a ship can raise an alarm: gateway, limits, own fix, harbour mode. */
export function AisStatusCards({ onOpenSettings }: Props): ReactNode {
  const { t, format } = useWording();
  const { harbourMode, position } = useServices();
  const { status, light, count, summary } = useAisSummary();
  const inHarbour = useStore(harbourMode.state, ({ on }) => on);
  const hasFix = useStore(position.state, ({ live }) => live);

  return (
    <>
      <Card list>
        <Row
          testID="ais-gateway"
          leading={<Dot color={light} />}
          title={t(`ais.gateway.${status}`)}
          subtitle={status === 'lost' ? t('ais.retrying') : summary}
          onPress={onOpenSettings}
        />
      </Card>
      {count > 0 && !hasFix && <Note tone="warning" text={t('ais.noOwnFix')} />}
      <Card list>
        <View style={styles.presets}>
          <LimitPresets />
        </View>
        <SwitchRow
          title={t('ais.harbourMode.title')}
          subtitle={t('ais.harbourMode.text', { speed: format.speed(STATIONARY_KN).text })}
          value={inHarbour}
          onChange={harbourMode.set}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ presets: { padding: space.md } });
