import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { Manoeuvre, Vessel } from '../../../contract/records';
import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import { isEngine } from '../../lib/log/engine';
import { space } from '../../theme';
import { LogButton } from './LogButton';
import type { LogSheet } from './LogSheets';
import { useLogManoeuvre } from './useLogManoeuvre';

const BUTTONS: Record<Vessel['type'], Manoeuvre[]> = {
  sail: ['sailsUp', 'reef', 'sailsDown', 'engineOn', 'engineOff', 'anchor', 'moored'],
  motor: ['engineOn', 'castOff', 'anchorUp', 'engineOff', 'moored', 'anchor'],
};

type Props = { onOpen: (sheet: LogSheet) => void };

export function LogButtons({ onOpen }: Props): ReactNode {
  const { t } = useWording();
  const { fuel } = useServices();
  const type = useStore(fuel.state, ({ vessel }) => vessel?.type ?? 'sail');
  const running = useStore(fuel.state, ({ engineRunning }) => engineRunning);
  const log = useLogManoeuvre('logbook');
  return (
    <View style={styles.grid}>
      {BUTTONS[type].map((manoeuvre) => (
        <LogButton
          key={manoeuvre}
          kind={manoeuvre}
          label={t(`logbook.manoeuvre.${manoeuvre}`)}
          checked={isEngine(manoeuvre) ? running === (manoeuvre === 'engineOn') : undefined}
          onPress={() => log(manoeuvre)}
        />
      ))}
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
