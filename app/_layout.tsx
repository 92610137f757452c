import { type ErrorBoundaryProps, router } from 'expo-router';
import type { ReactNode } from 'react';

import { CrashScreen } from '~/components/app/CrashScreen';

export { RootNavigator as default } from '~/components/app/RootNavigator';

export const unstable_settings = { anchor: '(tabs)' };

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  return <CrashScreen onRestart={() => retry().then(() => router.dismissTo('/'))} />;
}
