import { CommonActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { Mark } from '../../../../contract/records';
import { useNow } from '../../../hooks/useNow';
import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../hooks/useWording';
import { silenceMs } from '../../../lib/emergency';
import { distressAge, distressName } from '../../../presenters/placeNames';
import { figureStyles, space } from '../../../theme';
import { Button, Card, MenuButton, Note, Text, useToast, type MenuItem } from '../../../ui';
import type { ChartRequest } from '../../chart/useFraming';
import { WayFigures } from '../../places/WayFigures';

type Props = { mark: Mark; onCorrect: () => void };

export function DistressCard({ mark, onCorrect }: Props): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const { helm, marks } = useServices();
  const navigation = useNavigation();
  const toast = useToast();
  const now = useNow();
  const goTo = useStore(helm.state, (state) => state.goTo);
  const steered = goTo?.kind === 'distress' && goTo.to.id === mark.id;
  const name = distressName(mark, wording);
  const silent = silenceMs(mark, now) !== null;
  const correct: MenuItem = {
    label: t('distress.correct'),
    icon: 'pencil-outline',
    onPress: onCorrect,
  };

  function showOnChart(): void {
    navigation.dispatch(CommonActions.navigate('Chart', { mark: mark.id } satisfies ChartRequest));
  }

  function steer(): void {
    helm.goTo({ kind: 'distress', to: mark });
    navigation.dispatch(CommonActions.navigate('Chart', {} satisfies ChartRequest));
  }

  function remove(): void {
    marks.remove(mark.id);
    toast({ text: t('distress.deleted'), onUndo: () => marks.restore(mark.id) });
  }

  return (
    <Card testID="distress-position">
      <View style={styles.head}>
        <View style={styles.words}>
          <Text variant="strong" color={mark.beacon?.test ? 'text' : 'port'}>
            {name}
          </Text>
          <Text variant={silent ? 'captionStrong' : 'caption'} color={silent ? 'warning' : 'muted'}>
            {distressAge(mark, now, wording)}
          </Text>
        </View>
        <MenuButton
          title={name}
          items={[
            { label: t('ais.showOnChart'), icon: 'map-outline', onPress: showOnChart },
            ...(mark.beacon ? [] : [correct]),
            {
              label: t('distress.delete'),
              icon: 'trash-can-outline',
              destructive: true,
              disabled: steered,
              onPress: remove,
            },
          ]}
        />
      </View>
      <Text style={figureStyles.xs}>{format.position(mark)}</Text>
      {silent && <Note tone="warning" text={t('distress.mayHaveDrifted')} />}
      {mark.note !== '' && <Text>{mark.note}</Text>}
      <WayFigures to={mark} />
      {steered ? (
        <Button hurried variant="secondary" label={t('distress.stop')} onPress={helm.endGoTo} />
      ) : (
        <Button
          hurried
          icon="navigation-variant-outline"
          label={t('distress.steer')}
          disabled={goTo?.kind === 'mob'}
          onPress={steer}
          testID="distress-steer"
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -space.xs,
    marginRight: -space.md,
  },
  words: { flex: 1 },
});
