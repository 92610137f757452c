import type { ReactNode } from 'react';

import { Button } from '~/components/common/Button';
import { EmptyState } from '~/components/common/EmptyState';
import { useLocalizer } from '~/hooks/useLocalizer';
import { useNewJob } from '~/hooks/useNewJob';
import type { JobStatus } from '~/types/job';

const SEGMENT_ICONS = {
  draft: 'clipboard-edit-outline',
  active: 'clipboard-clock-outline',
  completed: 'clipboard-check-outline',
} as const;

type Props = { segment: JobStatus; hasJobs: boolean; onChooseTemplate(): void };

export function JobListEmptyState({ segment, hasJobs, onChooseTemplate }: Props): ReactNode {
  const { t } = useLocalizer();
  const newJob = useNewJob();

  if (hasJobs) {
    return (
      <EmptyState
        icon={SEGMENT_ICONS[segment]}
        title={t(`jobs.empty.${segment}Title`)}
        message={t(`jobs.empty.${segment}Message`)}>
        <Button label={t('jobs.newJob')} onPress={onChooseTemplate} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="clipboard-plus-outline"
      title={t('jobs.empty.title')}
      message={t('jobs.empty.message')}>
      <Button variant="primary" label={t('jobs.newJob')} onPress={newJob.run} />
      <Button label={t('jobs.fromTemplate')} onPress={onChooseTemplate} />
    </EmptyState>
  );
}
