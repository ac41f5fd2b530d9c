import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';

import { MAX_STOP_HOURS } from '../../../contract/records';
import { useWording } from '../../hooks/useWording';
import { parseHours } from '../../i18n/parse/hours';
import { hoursText } from '../../presenters/tideText';
import { Input, useTypedText } from '../../ui';
import type { WaypointValues } from './waypointForm';

export function StopField({ control }: { control: Control<WaypointValues> }): ReactNode {
  const { t, format } = useWording();
  const { field, fieldState } = useController({ control, name: 'stopHours' });
  const typed = useTypedText<number>(field, hoursText, (text) =>
    text.trim() === '' ? null : (parseHours(text) ?? text),
  );
  const error =
    fieldState.error?.type === 'too_big'
      ? t('validation.atMost', { most: format.number(MAX_STOP_HOURS) })
      : t('routes.waypoint.notHours');
  return (
    <Input
      {...typed}
      label={t('routes.waypoint.stop')}
      inputMode="decimal"
      error={fieldState.error && error}
    />
  );
}
