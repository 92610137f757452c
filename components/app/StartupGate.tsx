import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';

import { ConfirmationHost } from './ConfirmationHost';
import { RecoveryDialog } from './RecoveryDialog';

import { RestoreBackupButton } from '~/components/backup/RestoreBackupButton';
import { ErrorState } from '~/components/common/ErrorState';
import { iconFont } from '~/components/common/Icon';
import { SafeScreen } from '~/components/common/Screen';
import { ScreenBody } from '~/components/common/ScreenBody';
import { fontFamilies } from '~/constants/theme';
import { useInterfaceState } from '~/hooks/useInterfaceState';
import { useLocalizer } from '~/hooks/useLocalizer';
import { useStartup } from '~/hooks/useStartup';

const FONT_SOURCES = {
  [fontFamilies.regular]: require('~/assets/fonts/Inter-Regular.ttf'),
  [fontFamilies.medium]: require('~/assets/fonts/Inter-Medium.ttf'),
  [fontFamilies.semibold]: require('~/assets/fonts/Inter-SemiBold.ttf'),
  [fontFamilies.bold]: require('~/assets/fonts/Inter-Bold.ttf'),
  ...iconFont,
};

/** Keeps the splash screen up until the fonts and the records are loaded. */
export function StartupGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useLocalizer();
  const startup = useStartup();
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const isCovered = useInterfaceState((state) => state.overlayIds.length > 0);
  const isLoading = startup.status === 'loading' || !(areFontsLoaded || fontError);

  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  if (isLoading) return null;
  return (
    // Otherwise `aria-hidden` toggles view flattening, which detaches the native navigator.
    <View collapsable={false} aria-hidden={isCovered} className="flex-1">
      {startup.status === 'failed' ? (
        <SafeScreen>
          <ScreenBody>
            <ErrorState
              title={t('common.startup.failedTitle')}
              error={startup.error}
              onRetry={startup.retry}>
              <RestoreBackupButton hasUnreadableData onRestored={startup.retry} />
            </ErrorState>
          </ScreenBody>
        </SafeScreen>
      ) : (
        children
      )}
      <ConfirmationHost />
      <RecoveryDialog />
    </View>
  );
}
