import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Lora_600SemiBold } from '@expo-google-fonts/lora/600SemiBold';
import { configureFonts, type MD3Theme } from 'react-native-paper';

export const FONT_FILES = { Figtree_400Regular, Figtree_600SemiBold, Lora_600SemiBold };

export const fontFamily = {
  regular: 'Figtree_400Regular',
  semiBold: 'Figtree_600SemiBold',
  serif: 'Lora_600SemiBold',
} satisfies Record<string, keyof typeof FONT_FILES>;

type FontVariant = MD3Theme['fonts']['bodyLarge'];

/** The weight stays 400 because each file is its own family; another value selects a fallback. */
function createVariant(family: string, fontSize: number, lineHeight: number): FontVariant {
  return { fontFamily: family, fontSize, lineHeight, fontWeight: '400', letterSpacing: 0 };
}

export const fonts: MD3Theme['fonts'] = {
  ...configureFonts({ config: { fontFamily: fontFamily.regular } }),
  displayLarge: createVariant(fontFamily.serif, 56, 64),
  displayMedium: createVariant(fontFamily.serif, 44, 52),
  displaySmall: createVariant(fontFamily.serif, 36, 44),
  headlineLarge: createVariant(fontFamily.serif, 30, 38),
  headlineMedium: createVariant(fontFamily.serif, 27, 34),
  headlineSmall: createVariant(fontFamily.serif, 22, 28),
  titleLarge: createVariant(fontFamily.serif, 18, 24),
  titleMedium: createVariant(fontFamily.semiBold, 16, 22),
  titleSmall: createVariant(fontFamily.semiBold, 15, 20),
  labelLarge: createVariant(fontFamily.semiBold, 14, 20),
  labelMedium: createVariant(fontFamily.semiBold, 13, 18),
  labelSmall: createVariant(fontFamily.semiBold, 12, 16),
  bodyLarge: createVariant(fontFamily.regular, 16, 24),
  bodyMedium: createVariant(fontFamily.regular, 14, 20),
  bodySmall: createVariant(fontFamily.regular, 13, 18),
};
