import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { AppText } from '~/components/common/AppText';
import { RowGroup } from '~/components/common/Card';
import { ListRow } from '~/components/common/ListRow';
import { Sheet } from '~/components/common/Sheet';
import { getJobListDate } from '~/domain/jobList';
import { useLocalizer } from '~/hooks/useLocalizer';
import type { Job } from '~/types/job';

const MAX_LISTED_JOB_COUNT = 20;

/** Explains why a customer cannot be deleted, and lists the jobs that prevent it. */
export function LinkedJobsSheet({ jobs, onClose }: { jobs: Job[]; onClose(): void }): ReactNode {
  const { t, formatDate } = useLocalizer();
  const omittedJobCount = jobs.length - MAX_LISTED_JOB_COUNT;

  function openJob(jobId: string): void {
    onClose();
    router.navigate(`/jobs/${jobId}`);
  }

  return (
    <Sheet title={t('customers.delete.blockedTitle')} onClose={onClose}>
      <AppText color="textSecondary">
        {t('customers.delete.blockedMessage', { count: jobs.length })}
      </AppText>
      <RowGroup>
        {jobs.slice(0, MAX_LISTED_JOB_COUNT).map((job) => (
          <ListRow
            key={job.id}
            icon="clipboard-text-outline"
            title={job.serviceType || t('jobs.job')}
            subtitle={`${t(`common.jobStatus.${job.status}`)} · ${formatDate(getJobListDate(job))}`}
            onPress={() => openJob(job.id)}
          />
        ))}
      </RowGroup>
      {omittedJobCount > 0 && (
        <AppText variant="label" color="textMuted">
          {t('customers.delete.moreJobs', { count: omittedJobCount })}
        </AppText>
      )}
    </Sheet>
  );
}
