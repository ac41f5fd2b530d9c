import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWording } from '../../../hooks/useWording';
import { MAX_RADIUS_M, MIN_RADIUS_M } from '../../../lib/anchor/swing';
import { space } from '../../../theme';
import { Card, IconButton, Slider, Text } from '../../../ui';
import type { CircleDraft } from './useCircleDraft';

const STEP_M = 5;

type Props = { draft: CircleDraft };

export function RadiusCard({ draft: { radiusM, setRadius } }: Props): ReactNode {
  const { t, format } = useWording();
  return (
    <Card>
      <View style={styles.controls}>
        <View style={styles.slider}>
          <Slider
            label={t('anchor.radius.label')}
            value={radiusM}
            valueText={format.length(radiusM).text}
            min={MIN_RADIUS_M}
            max={MAX_RADIUS_M}
            step={STEP_M}
            onChange={setRadius}
          />
        </View>
        <IconButton
          floating
          immediate
          icon="minus"
          label={t('anchor.radius.less')}
          disabled={radiusM <= MIN_RADIUS_M}
          onPress={() => setRadius(radiusM - STEP_M)}
        />
        <IconButton
          floating
          immediate
          icon="plus"
          label={t('anchor.radius.more')}
          disabled={radiusM >= MAX_RADIUS_M}
          onPress={() => setRadius(radiusM + STEP_M)}
        />
      </View>
      <Text variant="caption" color="muted">
        {t('anchor.radius.hint')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  slider: { flex: 1 },
});
