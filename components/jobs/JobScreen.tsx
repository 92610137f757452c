import type { ReactNode } from 'react';

import { JobMenu } from './JobMenu';
import { JobStatusBadge } from './JobStatusBadge';
import { JOB_TABS } from './JobTabBar';
import { JobTabs } from './JobTabs';

import { Screen } from '~/components/common/Screen';
import { useJobExit } from '~/hooks/useJobExit';
import { useLocalizer } from '~/hooks/useLocalizer';
import { useJobDetails } from '~/hooks/useRecords';
import { goBack } from '~/utils/navigation';

export function JobScreen({ jobId, tab }: { jobId: string; tab?: string }): ReactNode {
  const { t } = useLocalizer();
  const { name, serviceType, status } = useJobDetails(jobId, ({ job }) => ({
    name: job.customerSnapshot.name,
    serviceType: job.serviceType,
    status: job.status,
  }));
  const { allowLeaving } = useJobExit(jobId);

  return (
    <Screen
      title={name || t('jobs.newJob')}
      subtitle={serviceType}
      actions={
        <>
          <JobStatusBadge status={status} />
          <JobMenu
            jobId={jobId}
            onDeleted={() => {
              allowLeaving();
              goBack();
            }}
          />
        </>
      }>
      <JobTabs jobId={jobId} selectedTab={JOB_TABS.find((jobTab) => jobTab === tab) ?? 'info'} />
    </Screen>
  );
}
