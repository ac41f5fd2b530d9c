import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { RouteLibrary } from '../../features/library/RouteLibrary';
import type { ShortcutParams } from '../../hooks/useShortcuts';

type Props = StaticScreenProps<ShortcutParams | undefined>;

export function RoutesScreen(_: Props): ReactNode {
  return <RouteLibrary onBack={useNavigation().goBack} />;
}
