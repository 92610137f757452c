import './global.css';

import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { AppProviders } from '~/components/app/AppProviders';
import type { AppServices } from '~/services/appServices';

void SplashScreen.preventAutoHideAsync();

const routeContext = require.context('./app');

export function AppRoot({ services }: { services: AppServices }): ReactNode {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
