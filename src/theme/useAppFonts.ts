import { BarlowSemiCondensed_600SemiBold } from '@expo-google-fonts/barlow-semi-condensed/600SemiBold';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';

import { fonts } from './typography';

/** True once the app can be drawn. A font that fails must not keep the instruments from showing. */
export function useAppFonts(): boolean {
  const [loaded, error] = useFonts({
    [fonts.medium]: Inter_500Medium,
    [fonts.semibold]: Inter_600SemiBold,
    [fonts.bold]: Inter_700Bold,
    [fonts.figures]: BarlowSemiCondensed_600SemiBold,
    ...MaterialCommunityIcons.font,
  });
  return loaded || error !== null;
}
