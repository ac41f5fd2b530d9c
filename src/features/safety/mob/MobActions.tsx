import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../hooks/useWording';
import { space } from '../../../theme';
import { Button, Columns, ConfirmSheet } from '../../../ui';

export function MobActions(): ReactNode {
  const { t } = useWording();
  const { mob } = useServices();
  const { navigate } = useNavigation();
  const { openEmergency } = useOpenScreen();
  const [asking, setAsking] = useState(false);

  function end(): void {
    navigate('Safety', { screen: 'SafetyHome', pop: true });
    navigate('Chart');
    mob.end();
  }

  return (
    <>
      <Columns>
        <Button
          hurried
          icon="radio-handheld"
          label={t('mob.mayday')}
          onPress={() => openEmergency('mob')}
          style={styles.button}
        />
        <Button
          hurried
          variant="secondary"
          label={t('mob.end.ask')}
          onPress={() => setAsking(true)}
          testID="mob-end"
          style={styles.button}
        />
      </Columns>
      {asking && (
        <ConfirmSheet
          destructive
          title={t('mob.end.title')}
          text={t('mob.end.text')}
          confirmLabel={t('mob.end.confirm')}
          cancelLabel={t('mob.end.keep')}
          onConfirm={end}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, gap: space.xs, paddingHorizontal: space.xs },
});
