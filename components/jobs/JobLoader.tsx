import type { ReactNode } from 'react';

import { Button } from '~/components/common/Button';
import { ErrorState } from '~/components/common/ErrorState';
import { NotFoundScreen } from '~/components/common/NotFoundScreen';
import { Screen } from '~/components/common/Screen';
import { ScreenBody } from '~/components/common/ScreenBody';
import { SkeletonCards } from '~/components/common/SkeletonCards';
import { useDeleteJob } from '~/hooks/useDeleteJob';
import { useJobLoading } from '~/hooks/useJobLoading';
import { useLocalizer } from '~/hooks/useLocalizer';
import { useRecords } from '~/hooks/useRecords';
import { goBack } from '~/utils/navigation';

function JobLoadFailure({
  jobId,
  error,
  onRetry,
}: {
  jobId: string;
  error: unknown;
  onRetry(): void;
}): ReactNode {
  const { t } = useLocalizer();
  const deletion = useDeleteJob(jobId, goBack);
  const isStored = useRecords(({ jobs }) => jobs.some(({ id }) => id === jobId));
  if (!isStored) return <NotFoundScreen />;
  return (
    <Screen title={t('jobs.job')}>
      <ScreenBody>
        <ErrorState title={t('jobs.loadFailed')} error={error} onRetry={onRetry}>
          <Button variant="dangerText" label={t('jobs.menu.delete')} onPress={deletion.run} />
        </ErrorState>
      </ScreenBody>
    </Screen>
  );
}

/** Renders its children, a whole screen, once `useJobDetails(jobId, …)` can be called. */
export function JobLoader({ jobId, children }: { jobId: string; children: ReactNode }): ReactNode {
  const { t } = useLocalizer();
  const { isLoaded, failure, retry } = useJobLoading(jobId);
  if (isLoaded) return children;
  if (failure) return <JobLoadFailure jobId={jobId} error={failure.error} onRetry={retry} />;
  return (
    <Screen title={t('jobs.job')}>
      <ScreenBody>
        <SkeletonCards />
      </ScreenBody>
    </Screen>
  );
}
