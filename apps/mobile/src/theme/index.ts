import { DARK, LIGHT, type Palette } from '@pilfer/shared/theme';
import { createContext, use } from 'react';
import { useColorScheme } from 'react-native';

export * from '@pilfer/shared/theme';

export const FONT = {
  display: 'Fredoka_600SemiBold',
  body: 'NunitoSans_400Regular',
  bold: 'NunitoSans_700Bold',
} as const;

/** Follows the phone's light or dark setting. Only the root calls it, so that every part changes together. */
export const useSystemPalette = (): Palette => (useColorScheme() === 'dark' ? DARK : LIGHT);

export const PaletteContext = createContext(LIGHT);
export const usePalette = (): Palette => use(PaletteContext);
