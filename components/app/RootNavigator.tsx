import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { BusinessSetup } from '~/components/profile/BusinessSetup';
import { useMediaRecovery } from '~/hooks/useMediaRecovery';
import { usePalette } from '~/hooks/usePalette';
import { useRecords } from '~/hooks/useRecords';

export function RootNavigator(): ReactNode {
  const palette = usePalette();
  const hasProfile = useRecords((records) => records.profile !== null);
  useMediaRecovery();
  if (!hasProfile) return <BusinessSetup />;
  return (
    <Stack
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: palette.background } }}
    />
  );
}
