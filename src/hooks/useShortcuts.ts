import { useNavigation } from '@react-navigation/native';

type Shortcuts = Record<'openRoutes' | 'openVessel' | 'openAis' | 'openPosition', () => void>;

/** Keeps the area's first screen underneath, and returns to a screen that is open already. */
const INTO_AREA = { initial: false, pop: true };

/** Opens the screens that pills, figures, alarms and hubs lead to, from any area. */
export function useShortcuts(): Shortcuts {
  const { navigate } = useNavigation();
  return {
    openRoutes: () => navigate('Voyage', { screen: 'Routes', ...INTO_AREA }),
    openVessel: () => navigate('Voyage', { screen: 'Vessel', ...INTO_AREA }),
    openAis: () => navigate('Safety', { screen: 'Ais', ...INTO_AREA }),
    openPosition: () => navigate('Safety', { screen: 'Position', ...INTO_AREA }),
  };
}
