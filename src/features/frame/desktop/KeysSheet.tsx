import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { COMMANDS, MENUS } from '../../../hooks/commands';
import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../hooks/useWording';
import { space } from '../../../theme';
import { Card, Sheet, SwitchRow, Text } from '../../../ui';
import { printedKeys } from './keyNames';

type Props = { onClose: () => void };

export function KeysSheet({ onClose }: Props): ReactNode {
  const { t } = useWording();
  const { settings } = useServices();
  const on = useStore(settings.state, (state) => state.characterKeys);
  return (
    <Sheet title={t('desktop.keys.title')} onClose={onClose}>
      <Card list>
        <SwitchRow
          title={t('desktop.keys.characters')}
          subtitle={t('desktop.keys.charactersHint')}
          value={on}
          onChange={(characterKeys) => settings.update({ characterKeys })}
        />
      </Card>
      {MENUS.map(({ name, groups }) => (
        <Card key={name} title={t(`desktop.menus.${name}`)} style={styles.group}>
          {groups.flat().map((command) => {
            const { words, keys } = COMMANDS[command];
            return (
              keys && (
                <View key={command} style={styles.line}>
                  <Text style={styles.words}>{t(words)}</Text>
                  <Text variant="strong">{printedKeys(keys, t)}</Text>
                </View>
              )
            );
          })}
        </Card>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
  line: { flexDirection: 'row', gap: space.lg },
  words: { flex: 1 },
});
