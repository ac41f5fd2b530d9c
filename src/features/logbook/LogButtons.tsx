import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { Manoeuvre } from '../../../contract/records';
import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import { space } from '../../theme';
import { useToast } from '../../ui';
import { useAnchorOffer } from '../safety/anchor/useAnchorOffer';
import { useSetEngine } from '../vessel/fuel/useSetEngine';
import { LogButton } from './LogButton';
import type { LogSheet } from './LogSheets';

type Props = { onOpen: (sheet: LogSheet) => void };

function ManoeuvreButton({ manoeuvre }: { manoeuvre: Manoeuvre }): ReactNode {
  const { t, format } = useWording();
  const { logbook } = useServices();
  const toast = useToast();
  const anchorOffer = useAnchorOffer();
  const label = t(`logbook.manoeuvre.${manoeuvre}`);

  function log(): void {
    const entry = logbook.add({ type: 'manoeuvre', manoeuvre });
    toast({
      text: t('logbook.logged', { time: format.time(Date.parse(entry.t)), entry: label }),
      onUndo: () => logbook.remove(entry.id),
      offer: manoeuvre === 'anchor' ? anchorOffer : undefined,
      // Lower down, its undo would lie over a button on a small phone.
      atTop: true,
    });
  }

  return <LogButton kind={manoeuvre} label={label} onPress={log} />;
}

function EngineButton({ on }: { on: boolean }): ReactNode {
  const { t } = useWording();
  const running = useStore(useServices().fuel.state, ({ engineRunning }) => engineRunning);
  const setEngine = useSetEngine();
  const kind = on ? 'engineOn' : 'engineOff';
  return (
    <LogButton
      kind={kind}
      label={t(`logbook.manoeuvre.${kind}`)}
      checked={on === running}
      onPress={() => setEngine(on)}
    />
  );
}

export function LogButtons({ onOpen }: Props): ReactNode {
  const { t } = useWording();
  return (
    <View style={styles.grid}>
      <ManoeuvreButton manoeuvre="sailsUp" />
      <ManoeuvreButton manoeuvre="reef" />
      <ManoeuvreButton manoeuvre="sailsDown" />
      <EngineButton on />
      <EngineButton on={false} />
      <ManoeuvreButton manoeuvre="anchor" />
      <ManoeuvreButton manoeuvre="moored" />
      <LogButton
        kind="watchChange"
        label={t('logbook.watchChange')}
        onPress={() => onOpen('watchChange')}
      />
      <LogButton kind="custom" label={t('logbook.custom')} onPress={() => onOpen('custom')} />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
