import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { type ReactNode, useState } from 'react';
import { Linking, StyleSheet, View } from 'react-native';

import { useChartSources } from '../hooks/useChartSources';
import { useWording } from '../hooks/useWording';
import { distinctCredits } from '../lib/charts/sources';
import { COAST_CREDIT } from '../lib/coast/credit';
import { type ChartColors, fonts, iconSize, space } from '../theme';
import { Card, Icon, Row, Sheet, Text, Touchable } from '../ui';
import type { Raster } from './rasters';

const MAPBOX_WORDMARK = 'mapbox';
/** 60 %: enough to read on over a satellite picture. */
const GROUND_ALPHA = '99';

type Props = { rasters: Raster[]; ink: ChartColors };

/** Names the chart's sources. Their links are a tap away, so a stray finger cannot leave the app. */
export function Attribution({ rasters, ink }: Props): ReactNode {
  const sources = useChartSources();
  const { t } = useWording();
  const [open, setOpen] = useState(false);
  const credits = distinctCredits([
    ...rasters.flatMap((raster) => raster.credits ?? sources.credits[raster.name]),
    COAST_CREDIT,
  ]);
  const names = [t('chart.unofficial'), ...credits.map(({ text }) => text)];
  const ground = { backgroundColor: `${ink.halo}${GROUND_ALPHA}` };
  const lettering = { color: ink.label };

  return (
    <>
      <Touchable
        testID="chart-credits"
        aria-label={names.join(', ')}
        onPress={() => setOpen(true)}
        style={styles.target}
      >
        {names.some((name) => name.includes('Mapbox')) && (
          <View style={[styles.logo, ground]}>
            <MaterialCommunityIcons name="mapbox" size={iconSize.sm} color={ink.label} />
            <Text variant="strong" style={lettering}>
              {MAPBOX_WORDMARK}
            </Text>
          </View>
        )}
        <Text variant="small" maxFontSizeMultiplier={1} style={styles.line}>
          {/* Nested, so that the ground follows the letters where they wrap. */}
          <Text variant="small" style={[styles.names, ground, lettering]}>
            {names.map((name) => name.replaceAll(' ', '\u00a0')).join('\u00a0· ')}
          </Text>
        </Text>
      </Touchable>
      {open && (
        <Sheet title={t('chart.unofficial')} onClose={() => setOpen(false)}>
          <Text>{t('chart.caution')}</Text>
          <Card list title={t('chart.sources')}>
            {credits.map(({ text, url }) => (
              <Row
                key={text}
                title={text}
                onPress={url ? () => void Linking.openURL(url) : undefined}
                trailing={url ? <Icon name="open-in-new" color="muted" /> : undefined}
              />
            ))}
          </Card>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  target: {
    flexShrink: 1,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    marginRight: space.xs,
    marginBottom: space.xs,
  },
  logo: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingHorizontal: space.xs },
  line: { textAlign: 'right' },
  names: { fontFamily: fonts.medium },
});
