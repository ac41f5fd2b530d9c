import { requireNativeModule } from 'expo';
import { AppRegistry, Platform } from 'react-native';

/** modules/stay-awake. Both calls may be repeated. */
type StayAwake = { hold(taskKey: string): Promise<void>; release(): Promise<void> };

const TASK_KEY = 'stayAwake';

// iOS needs none: its timers run for as long as the app does.
const native = Platform.OS === 'android' ? requireNativeModule<StayAwake>('StayAwake') : null;

// The module ends the task. A promise that settled would end it at once.
if (native) AppRegistry.registerHeadlessTask(TASK_KEY, () => () => new Promise(() => {}));

/**
 * Keeps Android's processor and timers running with the screen locked. expo-task-manager does that
 * only from a fix on and for ten minutes at most, so never on a tablet without GPS.
 */
export function stayAwake(wanted: boolean): void {
  (wanted ? native?.hold(TASK_KEY) : native?.release())?.catch(console.error);
}
