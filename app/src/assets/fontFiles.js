import regularFile from '@expo-google-fonts/nunito-sans/400Regular/NunitoSans_400Regular.ttf';
import semiboldFile from '@expo-google-fonts/nunito-sans/600SemiBold/NunitoSans_600SemiBold.ttf';
import boldFile from '@expo-google-fonts/nunito-sans/700Bold/NunitoSans_700Bold.ttf';
import { fonts } from '../constants/theme';

export const FONT_FILES = {
  [fonts.regular]: regularFile,
  [fonts.semibold]: semiboldFile,
  [fonts.bold]: boldFile,
};
