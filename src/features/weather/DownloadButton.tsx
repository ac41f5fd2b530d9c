import { useState, type ReactNode } from 'react';

import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import type { Wording } from '../../i18n/wording';
import type { BackendProblem } from '../../lib/backend';
import type { Place } from '../../lib/route/goTo';
import { backendText } from '../../presenters/backendText';
import type { WindOutcome } from '../../services/weather/wind';
import { Button, useToast } from '../../ui';

function outcomeText(tide: BackendProblem | null, wind: WindOutcome, wording: Wording): string {
  const { t, format } = wording;
  if ('problem' in wind) {
    const reason = backendText(tide ?? wind.problem, wording);
    return tide ? reason : t('tides.download.tideOnly', { reason });
  }
  const stored = tide
    ? t('tides.download.windOnly', { reason: backendText(tide, wording) })
    : t('tides.download.both');
  const end = { date: format.date(wind.untilMs), time: format.time(wind.untilMs) };
  return `${stored} ${t('wind.stored.ends', end)}`;
}

type Props = { place: Place };

export function DownloadButton({ place }: Props): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const { tides, wind } = useServices();
  const toast = useToast();
  const [busy, setBusy] = useState(false);

  async function download(): Promise<void> {
    setBusy(true);
    const outcomes = await Promise.all([tides.download(place), wind.download(place)]);
    setBusy(false);
    toast({ text: outcomeText(...outcomes, wording) });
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
