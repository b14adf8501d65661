import { MonaSans_400Regular } from '@expo-google-fonts/mona-sans/400Regular';
import { MonaSans_600SemiBold } from '@expo-google-fonts/mona-sans/600SemiBold';
import { MonaSans_800ExtraBold } from '@expo-google-fonts/mona-sans/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { fonts } from './index';

export const fontAssets = {
  [fonts.regular]: MonaSans_400Regular,
  [fonts.semiBold]: MonaSans_600SemiBold,
  [fonts.extraBold]: MonaSans_800ExtraBold,
  ...Ionicons.font,
};
