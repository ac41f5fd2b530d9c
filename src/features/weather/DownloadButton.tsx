import { useState, type ReactNode } from 'react';

import type { LatLon } from '../../../contract/records';
import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import type { Wording } from '../../i18n/wording';
import type { BackendProblem } from '../../lib/backend';
import { areaOf } from '../../lib/wind/area';
import { backendText } from '../../presenters/backendText';
import { Button, useToast } from '../../ui';

function outcomeText([tide, wind]: (BackendProblem | null)[], wording: Wording): string {
  const { t } = wording;
  const problem = tide ?? wind;
  if (!problem) return t('tides.download.both');
  const reason = backendText(problem, wording);
  return tide && wind ? reason : t(`tides.download.${tide ? 'windOnly' : 'tideOnly'}`, { reason });
}

type Props = { place: LatLon };

export function DownloadButton({ place }: Props): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const { tides, wind } = useServices();
  const toast = useToast();
  const [busy, setBusy] = useState(false);

  async function download(): Promise<void> {
    setBusy(true);
    const problems = await Promise.all([tides.download(place), wind.ensure(areaOf([place]))]);
    setBusy(false);
    toast({ text: outcomeText(problems, wording) });
  }

  return (
    <Button
      icon="download"
      label={t(busy ? 'tides.download.busy' : 'tides.download.start')}
      disabled={busy}
      onPress={download}
    />
  );
}
