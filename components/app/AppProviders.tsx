import { type ReactNode, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { LocalizerProvider } from './LocalizerProvider';
import { StartupGate } from './StartupGate';
import { ThemeProvider } from './ThemeProvider';

import { AppInstanceContext, createAppInstance } from '~/hooks/appInstance';
import type { AppServices } from '~/services/appServices';

export function AppProviders({
  services,
  children,
}: {
  services: AppServices;
  children: ReactNode;
}): ReactNode {
  const [instance] = useState(() => createAppInstance(services));
  return (
    <AppInstanceContext value={instance}>
      <GestureHandlerRootView style={{ flex: 1 }}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <LocalizerProvider>
              <ThemeProvider>
                <StartupGate>{children}</StartupGate>
              </ThemeProvider>
            </LocalizerProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </AppInstanceContext>
  );
}
