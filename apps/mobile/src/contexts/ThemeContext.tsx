import AsyncStorage from '@react-native-async-storage/async-storage';
import { createContext, use, useEffect, useMemo, useState, type PropsWithChildren } from 'react';
import { Appearance, Platform, StyleSheet, useColorScheme } from 'react-native';
import { palettes, type Palette } from '../constants/theme';

export type ThemeChoice = 'system' | 'light' | 'dark';

const STORAGE_KEY = 'theme';

const ThemeContext = createContext({
  colors: palettes.light,
  scheme: 'light' as keyof typeof palettes,
  choice: 'system' as ThemeChoice,
  choose: (_choice: ThemeChoice) => {},
});

export async function loadThemeChoice(): Promise<ThemeChoice> {
  const saved = await AsyncStorage.getItem(STORAGE_KEY).catch(() => null);
  return saved === 'light' || saved === 'dark' ? saved : 'system';
}

export function ThemeProvider({ savedChoice, children }: PropsWithChildren<{ savedChoice: ThemeChoice }>) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [choice, setChoice] = useState(savedChoice);

  // The system's own parts, such as the picker and the share sheet, must follow the choice too.
  useEffect(() => {
    if (Platform.OS !== 'web') Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
  }, [choice]);

  const theme = useMemo(() => {
    const scheme = choice === 'system' ? systemScheme : choice;
    const choose = (next: ThemeChoice) => {
      setChoice(next);
      void AsyncStorage.setItem(STORAGE_KEY, next);
    };
    return { colors: palettes[scheme], scheme, choice, choose };
  }, [choice, systemScheme]);

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export const useTheme = () => use(ThemeContext);

/** Turns a style sheet written against the palette into a hook. Each theme's sheet is built on first use. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(build: (colors: Palette) => T): () => T {
  const sheets: { light?: T; dark?: T } = {};
  const sheetFor = (scheme: keyof typeof palettes) =>
    (sheets[scheme] ??= StyleSheet.create(build(palettes[scheme])));
  return function useStyles() {
    return sheetFor(useTheme().scheme);
  };
}
