import type { ReactNode } from 'react';

import type { LatLon } from '../../../../contract/records';
import { useNow } from '../../../hooks/useNow';
import { useServerRemedy } from '../../../hooks/useServer';
import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../hooks/useWording';
import { MINUTE_MS } from '../../../lib/measures';
import { areaOf } from '../../../lib/wind/area';
import { outlookAt, startMs } from '../../../lib/wind/outlook';
import { backendText } from '../../../presenters/backendText';
import { Button, Card, Note, Text } from '../../../ui';
import { lackOf, useChosenGrid, useWindGrids } from './useWindGrids';
import { WindTable } from './WindTable';

type Props = { place: LatLon };

export function WindCard({ place }: Props): ReactNode {
  const { choice } = useServices().wind;
  const wording = useWording();
  const { t, format } = wording;
  const nowMs = useNow(MINUTE_MS);
  const source = useWindGrids(areaOf([place]));
  const chosen = useChosenGrid();
  const { grids, problem, retry } = source;
  const remedy = useServerRemedy(problem, retry);
  const ofChosen = chosen ? outlookAt([chosen], place, startMs(chosen, nowMs)) : [];
  const readings = ofChosen.length > 0 ? ofChosen : outlookAt(grids, place, nowMs);

  if (readings.length === 0) {
    const lack = lackOf(source);
    return (
      <Card title={t('wind.title')} testID="wind">
        <Text variant="strong" role="status">
          {t(`wind.lack.${lack}`)}
        </Text>
        {lack === 'none' && <Text color="muted">{t('wind.importInstead')}</Text>}
        {lack !== 'none' && problem && (
          <>
            <Text color="muted">{backendText(problem, wording)}</Text>
            <Button variant="secondary" {...remedy} />
          </>
        )}
      </Card>
    );
  }

  const stored = readings.find(({ grid }) => grid.origin.kind !== 'import')?.grid;
  const lastMs = readings[readings.length - 1].utcMs;
  const past = readings[0].utcMs < nowMs;
  return (
    <Card title={t('wind.title')} testID="wind">
      {readings === ofChosen && (
        <Note
          tone={past ? 'warning' : 'info'}
          text={t(past ? 'wind.grib.past' : 'wind.grib.alone')}
          action={{ label: t('wind.showLatest'), onPress: () => choice.setState({ id: null }) }}
        />
      )}
      {problem && stored && (
        <Note
          tone="warning"
          text={t('wind.notRenewed', { age: format.age(nowMs - stored.storedMs) })}
        />
      )}
      <WindTable key={chosen?.id} readings={readings} lat={place.lat} nowMs={nowMs} />
      <Text variant="captionStrong" testID="wind-reach">
        {t('wind.stored.wind', { date: format.date(lastMs), time: format.time(lastMs) })}
      </Text>
      <Text variant="caption" color="muted">
        {t('wind.caution')}
      </Text>
    </Card>
  );
}
