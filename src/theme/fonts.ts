// Per-weight subpaths: each package root would bundle every weight.
import { DMSerifDisplay_400Regular } from '@expo-google-fonts/dm-serif-display/400Regular';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Sora_600SemiBold } from '@expo-google-fonts/sora/600SemiBold';
import Ionicons from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf';

export const fontAssets = {
  DMSerifDisplay_400Regular,
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  Sora_600SemiBold,
  Ionicons,
};
