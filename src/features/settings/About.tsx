import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';

import { useChartSources } from '../../hooks/useChartSources';
import { useWording } from '../../hooks/useWording';
import { UNKNOWN } from '../../i18n/numerals';
import { COAST_CREDIT } from '../../lib/coast/credit';
import { Card, Icon, Row, Text } from '../../ui';

const CAUTIONS = ['charts', 'aid', 'skipper'] as const;
const TILE_LAYERS = ['base', 'seamarks', 'satellite'] as const;
const OUTLINE_CREDIT = { source: `${COAST_CREDIT.text} (ODbL)`, url: COAST_CREDIT.url };
const PORTS_CREDIT = {
  source: 'sea-ports, © 2016 marchah (MIT)',
  url: 'https://github.com/marchah/sea-ports',
};
const TOWNS_CREDIT = { source: 'GeoNames (CC BY 4.0)', url: 'https://www.geonames.org' };
const TIDE_CREDITS = [
  {
    source: 'Neaps tide database (CC BY 4.0)',
    url: 'https://github.com/openwatersio/tide-database',
  },
  { source: 'NOAA', url: 'https://tidesandcurrents.noaa.gov' },
  {
    source: 'TICON-4, Hart-Davis, Dettmering, Seitz (CC BY 4.0)',
    url: 'https://doi.org/10.17882/109129',
  },
  {
    source: 'Kartverket (CC BY 4.0)',
    url: 'https://www.kartverket.no/en/api-and-data/tides-and-water-level-data',
  },
];

export function About(): ReactNode {
  const { t } = useWording();
  const tiles = useChartSources();
  // docs/credits.md lists the same sources.
  const credits = [
    ...TILE_LAYERS.filter((layer) => tiles.templates[layer]).flatMap((layer) =>
      tiles.credits[layer].map(({ text, url }) => ({
        source: text,
        url,
        use: t(`chart.layers.${layer}`),
      })),
    ),
    { ...OUTLINE_CREDIT, use: t('settings.about.outline') },
    { ...PORTS_CREDIT, use: t('marks.harbours.portsCredit') },
    { ...TOWNS_CREDIT, use: t('marks.harbours.townsCredit') },
    ...TIDE_CREDITS.map((credit) => ({ ...credit, use: t('settings.about.tideStations') })),
  ];
  return (
    <>
      <Card>
        <Text variant="heading">
          {t('settings.about.version', { version: Constants.expoConfig?.version ?? UNKNOWN })}
        </Text>
        <Text color="muted">{t('firstRun.tagline')}</Text>
      </Card>
      <Card list title={t('firstRun.disclaimer.title')}>
        {CAUTIONS.map((caution) => (
          <Row
            key={caution}
            title={t(`firstRun.disclaimer.${caution}.title`)}
            subtitle={t(`firstRun.disclaimer.${caution}.text`)}
          />
        ))}
      </Card>
      <Card list title={t('chart.sources')}>
        {credits.map(({ source, url, use }) => (
          <Row
            key={`${use} ${source}`}
            title={source}
            subtitle={use}
            {...(url && {
              trailing: <Icon name="open-in-new" color="muted" />,
              onPress: () => void Linking.openURL(url),
            })}
          />
        ))}
      </Card>
      <Card title={t('settings.about.translations')}>
        <Text>{t('settings.about.modelMade')}</Text>
      </Card>
    </>
  );
}
