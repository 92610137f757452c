import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';

import { useLocalizer } from '~/hooks/useLocalizer';

export function SkeletonCards({ count = 3 }: { count?: number }): ReactNode {
  const { t } = useLocalizer();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} className="gap-3">
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <View className="h-4 w-1/2 rounded-full bg-divider" />
          <View className="h-3 w-5/6 rounded-full bg-divider" />
          <View className="h-3 w-1/3 rounded-full bg-divider" />
        </Card>
      ))}
    </View>
  );
}
