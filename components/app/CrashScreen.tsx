import type { ReactNode } from 'react';

import { Button } from '~/components/common/Button';
import { EmptyState } from '~/components/common/EmptyState';
import { SafeScreen } from '~/components/common/Screen';
import { ScreenBody } from '~/components/common/ScreenBody';
import { useLocalizer } from '~/hooks/useLocalizer';

export function CrashScreen({ onRestart }: { onRestart(): void }): ReactNode {
  const { t } = useLocalizer();
  return (
    <SafeScreen>
      <ScreenBody>
        <EmptyState
          icon="wrench-outline"
          title={t('common.crash.title')}
          message={t('common.crash.message')}>
          <Button variant="primary" label={t('common.crash.action')} onPress={onRestart} />
        </EmptyState>
      </ScreenBody>
    </SafeScreen>
  );
}
