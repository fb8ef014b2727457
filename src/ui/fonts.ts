import { GoogleSansFlex_400Regular } from '@expo-google-fonts/google-sans-flex/400Regular';
import { GoogleSansFlex_500Medium } from '@expo-google-fonts/google-sans-flex/500Medium';
import { GoogleSansFlex_600SemiBold } from '@expo-google-fonts/google-sans-flex/600SemiBold';

import { FONT_FAMILIES } from './theme';

export const FONT_SOURCES = {
  [FONT_FAMILIES.regular]: GoogleSansFlex_400Regular,
  [FONT_FAMILIES.medium]: GoogleSansFlex_500Medium,
  [FONT_FAMILIES.semibold]: GoogleSansFlex_600SemiBold,
};
