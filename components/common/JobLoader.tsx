import type { ReactNode } from 'react';

import { ErrorState } from './ErrorState';
import { Screen } from './Screen';
import { ScreenBody } from './ScreenBody';
import { SkeletonCards } from './SkeletonCards';

import { useJobLoading } from '~/hooks/useJobLoading';
import { useLocalizer } from '~/hooks/useLocalizer';

/** Renders its children, a whole screen, once `useJobDetails(jobId, …)` can be called. */
export function JobLoader({ jobId, children }: { jobId: string; children: ReactNode }): ReactNode {
  const { t } = useLocalizer();
  const { isLoaded, failure, retry } = useJobLoading(jobId);
  if (isLoaded) return children;
  return (
    <Screen title={t('jobs.job')}>
      <ScreenBody>
        {failure ? (
          <ErrorState title={t('jobs.loadFailed')} error={failure.error} onRetry={retry} />
        ) : (
          <SkeletonCards />
        )}
      </ScreenBody>
    </Screen>
  );
}
