import { useNavigation, useNavigationState } from '@react-navigation/native';

import { useCommand } from '../../../hooks/useCommand';
import type { Topic } from '../../settings/topics';

/** Under a new route, these could not ask about their unsaved changes. */
const VOYAGE_EDITORS = ['NewRoute', 'EditRoute', 'VesselForm'];

/** The commands that lead to another screen. */
export function usePlaceCommands(): void {
  const navigation = useNavigation();
  const editing = useNavigationState(({ routes }) =>
    routes.some((area) => area.state?.routes.some(({ name }) => VOYAGE_EDITORS.includes(name))),
  );

  function newRoute(): void {
    navigation.navigate('Voyage', { screen: 'NewRoute', initial: false });
  }

  function openTopic(topic: Topic): void {
    navigation.navigate('Settings', { screen: 'SettingsHome', params: { topic }, pop: true });
  }

  useCommand('newRoute', !editing && newRoute);
  useCommand('chart', () => navigation.navigate('Chart'));
  useCommand('voyage', () => navigation.navigate('Voyage'));
  useCommand('logbook', () => navigation.navigate('Logbook'));
  useCommand('safety', () => navigation.navigate('Safety'));
  useCommand('settings', () => navigation.navigate('Settings'));
  useCommand('instruments', () => openTopic('help'));
  useCommand('about', () => openTopic('about'));
}
