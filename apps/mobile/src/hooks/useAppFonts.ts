import { useFonts } from 'expo-font';
import { FONT_FILES } from '../constants/fontFiles';

/** Whether text can be drawn. A phone reads the fonts from its own disk, so it waits for them. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts(FONT_FILES);
  return isLoaded || error !== null;
}
