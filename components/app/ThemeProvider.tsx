import { StatusBar } from 'expo-status-bar';
import { colorScheme, vars } from 'nativewind';
import { type ReactNode, useEffect, useMemo } from 'react';
import { useColorScheme, View } from 'react-native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
  PaperProvider,
} from 'react-native-paper';

import { NoticeHost } from './NoticeHost';

import { fontFamilies, palettes } from '~/constants/theme';
import { type ThemeScheme, ThemeSchemeContext } from '~/hooks/usePalette';
import { usePreference } from '~/hooks/usePreferences';

function createPaperTheme(scheme: ThemeScheme): MD3Theme {
  const baseTheme = scheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  const palette = palettes[scheme];
  return {
    ...baseTheme,
    fonts: configureFonts({ config: { fontFamily: fontFamilies.regular } }),
    colors: {
      ...baseTheme.colors,
      primary: palette.accentText,
      onPrimary: palette.onAccentText,
      background: palette.background,
      surface: palette.background,
      surfaceVariant: palette.divider,
      onSurface: palette.text,
      onSurfaceVariant: palette.textMuted,
      outline: palette.outline,
      outlineVariant: palette.divider,
      error: palette.danger,
    },
  };
}

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const themeMode = usePreference('themeMode');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = themeMode === 'system' ? systemScheme : themeMode;
  const paperTheme = useMemo(() => createPaperTheme(scheme), [scheme]);
  const colorVariables = useMemo(() => vars(palettes[scheme]), [scheme]);

  // Makes the keyboard and the system's pickers follow the app's theme.
  useEffect(() => colorScheme.set(themeMode), [themeMode]);

  return (
    <ThemeSchemeContext value={scheme}>
      <View className="flex-1" style={colorVariables}>
        <View className="flex-1 bg-background">
          <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
          <PaperProvider theme={paperTheme}>{children}</PaperProvider>
          {/* After PaperProvider, so that notices appear above its sheets and dialogs. */}
          <NoticeHost />
        </View>
      </View>
    </ThemeSchemeContext>
  );
}
