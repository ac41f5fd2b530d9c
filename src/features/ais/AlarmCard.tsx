import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import { STATIONARY_KN } from '../../lib/ais/approach';
import { space } from '../../theme';
import { Card, IconButton, Sheet, SwitchRow } from '../../ui';
import { LimitPresets } from './LimitPresets';

/** The choices that decide which ships raise an alarm. */
export function AlarmCard(): ReactNode {
  const { t, format } = useWording();
  const { harbourMode } = useServices();
  const inHarbour = useStore(harbourMode.state, ({ on }) => on);
  return (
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
  );
}

/** Stands for the card where that would leave no room for the targets. */
export function AlarmCardButton(): ReactNode {
  const { t } = useWording();
  const inHarbour = useStore(useServices().harbourMode.state, ({ on }) => on);
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={inHarbour ? 'bell-sleep-outline' : 'bell-outline'}
        label={t('ais.settings.alarm')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={t('ais.title')} onClose={() => setOpen(false)}>
          <AlarmCard />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ presets: { padding: space.md } });
