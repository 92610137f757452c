import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { SafeScreen } from './Screen';
import { ScreenBody } from './ScreenBody';

import { useLocalizer } from '~/hooks/useLocalizer';

export function NotFoundScreen(): ReactNode {
  const { t } = useLocalizer();
  return (
    <SafeScreen>
      <ScreenBody>
        <EmptyState
          icon="map-marker-question-outline"
          title={t('common.notFound.title')}
          message={t('common.notFound.message')}>
          <Button
            variant="primary"
            label={t('common.crash.action')}
            onPress={() => router.dismissTo('/')}
          />
        </EmptyState>
      </ScreenBody>
    </SafeScreen>
  );
}
