import { Fredoka_600SemiBold } from '@expo-google-fonts/fredoka/600SemiBold';
import { NunitoSans_400Regular } from '@expo-google-fonts/nunito-sans/400Regular';
import { NunitoSans_700Bold } from '@expo-google-fonts/nunito-sans/700Bold';
import { useFonts } from 'expo-font';

/** True once the fonts have loaded or failed: the system font is better than a blank screen. */
export function useAppFonts(): boolean {
  const [loaded, error] = useFonts({ Fredoka_600SemiBold, NunitoSans_400Regular, NunitoSans_700Bold });
  return loaded || error !== null;
}
