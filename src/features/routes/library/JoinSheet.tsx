import { useMemo, useState, type ReactNode } from 'react';

import type { Route } from '../../../../contract/records';
import { useRoutes } from '../../../hooks/useRoutes';
import { useWording } from '../../../hooks/useWording';
import { inOrder } from '../../../lib/library/order';
import { closestPair, partnersFor } from '../../../lib/route/combine';
import { Note, Sheet, Text } from '../../../ui';
import { JoinForm } from './JoinForm';
import { RouteChoices } from './RouteChoices';

type Props = {
  /** One of the two. Without it the sheet asks for both. */
  route?: Route;
  onClose: () => void;
};

/** Asks which routes to join, then previews the result and saves it as a new route. */
export function JoinSheet({ route, onClose }: Props): ReactNode {
  const { t } = useWording();
  const items = useRoutes();
  const [first, setFirst] = useState(route);
  const [second, setSecond] = useState<Route>();
  const choices = useMemo(
    () => (first ? partnersFor(first, items) : inOrder(items)),
    [first, items],
  );

  if (first && second) return <JoinForm proposed={closestPair(first, second)} onClose={onClose} />;
  return (
    <Sheet key={first?.id} title={t('library.join.title')} onClose={onClose}>
      {items.length < 2 ? (
        <Note text={t('library.join.needsTwo')} />
      ) : (
        <>
          <Text color="muted">
            {first
              ? t('library.join.chooseSecond', { name: first.name })
              : t('library.join.chooseFirst')}
          </Text>
          <RouteChoices routes={choices} onChoose={first ? setSecond : setFirst} />
        </>
      )}
    </Sheet>
  );
}
