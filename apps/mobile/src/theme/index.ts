import { DARK, LIGHT, type Palette } from '@pilfer/shared/theme';
import { useColorScheme } from 'react-native';

export * from '@pilfer/shared/theme';

export const FONT = {
  display: 'Fredoka_600SemiBold',
  body: 'NunitoSans_400Regular',
  bold: 'NunitoSans_700Bold',
} as const;

/** Follows the phone's light or dark setting. */
export function usePalette(): Palette {
  return useColorScheme() === 'dark' ? DARK : LIGHT;
}
