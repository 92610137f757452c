import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { usePalette } from '~/hooks/usePalette';

export function RootNavigator(): ReactNode {
  const palette = usePalette();
  return (
    <Stack
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: palette.background } }}
    />
  );
}
