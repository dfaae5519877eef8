import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { DefaultTheme, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { i18n } from '@/i18n';
import { KeyboardProvider } from './keyboard';
import { SwitcherCover } from './SwitcherCover';
import { usePalette } from './usePalette';
import { LastDismissal } from './usePresented';

void SplashScreen.preventAutoHideAsync();

/** What every component needs around it: fonts, texts, colours and the keyboard's position. */
export function Appearance({ children }: { children: ReactNode }): ReactElement | null {
  const lastDismissal = useRef(-Infinity);
  const palette = usePalette();
  const [loaded, failure] = useFonts({ Inter_400Regular, Inter_700Bold, ...Ionicons.font });
  // The system's typeface is better than no app.
  const ready = loaded || failure !== null;

  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  if (!ready) return null;
  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider
        value={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: palette.page } }}
      >
        <StatusBar style="auto" />
        <KeyboardProvider>
          <LastDismissal value={lastDismissal}>{children}</LastDismissal>
          <SwitcherCover />
        </KeyboardProvider>
      </ThemeProvider>
    </I18nextProvider>
  );
}
