import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { FontDisplay, useFonts } from 'expo-font';
import { Platform } from 'react-native';

const swapped = (uri: number) => ({ uri, display: FontDisplay.SWAP });

/** Whether text can be drawn. A phone reads the fonts from its own disk; the web doesn't wait for them. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    Inter_400Regular: swapped(Inter_400Regular),
    Inter_500Medium: swapped(Inter_500Medium),
    Inter_600SemiBold: swapped(Inter_600SemiBold),
    ...Ionicons.font,
  });
  return Platform.OS === 'web' || isLoaded || error !== null;
}
