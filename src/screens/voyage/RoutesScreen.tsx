import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { RouteLibrary } from '../../features/routes/library/RouteLibrary';
import type { OriginParams } from '../../hooks/useOpenScreen';

type Props = StaticScreenProps<OriginParams | undefined>;

export function RoutesScreen(_: Props): ReactNode {
  return <RouteLibrary onBack={useNavigation().goBack} />;
}
