import type { Settings } from '@cahier/core/study/settings';
import { DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { type Language, LanguageContext } from '../../i18n/strings';
import { applyColorScheme } from '../../platform/color-scheme';
import { useDeviceLanguages } from '../../platform/device-languages';
import { FontScaleProvider } from '../../ui/font-scale';
import { ThemeContext, themes } from '../../ui/theme';
import { ReducedMotionContext, useSystemReducedMotion } from '../../ui/use-reduced-motion';

interface Props extends Pick<Settings, 'language' | 'theme'> {
  children: ReactNode;
}

function useDeviceLanguage(): Language {
  return useDeviceLanguages().find((code) => code === 'fr' || code === 'en') ?? 'fr';
}

/** Gives the screens their language and colours, and keeps the system's own bars and pickers in step. */
export function Appearance({ language, theme: choice, children }: Props): ReactNode {
  const deviceLanguage = useDeviceLanguage();
  const deviceScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = themes[choice === 'system' ? deviceScheme : choice];
  const isMotionReduced = useSystemReducedMotion();
  const dark = theme.scheme === 'dark';
  const background = theme.colors.page;

  useEffect(() => applyColorScheme(choice), [choice]);
  useEffect(() => void setBackgroundColorAsync(background), [background]);

  return (
    <LanguageContext value={language === 'system' ? deviceLanguage : language}>
      <ThemeContext value={theme}>
        <ThemeProvider value={{ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background } }}>
          <StatusBar style={dark ? 'light' : 'dark'} />
          <ReducedMotionContext value={isMotionReduced}>
            <FontScaleProvider>{children}</FontScaleProvider>
          </ReducedMotionContext>
        </ThemeProvider>
      </ThemeContext>
    </LanguageContext>
  );
}
