import type { ReactNode } from 'react';

import { Button } from '~/components/common/Button';
import { useAction } from '~/hooks/useAction';
import { useRequireSavedJob } from '~/hooks/useAutosave';
import { useConfirm } from '~/hooks/useConfirm';
import { useLocalizer } from '~/hooks/useLocalizer';
import { useNotice } from '~/hooks/useNotice';
import { useJobDetails } from '~/hooks/useRecords';
import { useServices } from '~/hooks/useServices';
import { changeJobStatus } from '~/services/jobService';

const STATUS_ACTIONS = {
  draft: { transition: 'activate', noticeKey: 'jobs.status.activated' },
  active: { transition: 'complete', noticeKey: 'jobs.status.completed' },
  completed: { transition: 'reopen', noticeKey: 'jobs.status.reopened' },
} as const;

/** The button changes meaning under the finger, so a second tap this soon is ignored. */
const DOUBLE_TAP_INTERVAL_MS = 500;

export function StatusAction({ jobId, disabled }: { jobId: string; disabled: boolean }): ReactNode {
  const { t } = useLocalizer();
  const services = useServices();
  const requireSavedJob = useRequireSavedJob();
  const confirm = useConfirm();
  const { showSuccess } = useNotice();
  const { status, name } = useJobDetails(jobId, ({ job }) => ({
    status: job.status,
    name: job.customerSnapshot.name,
  }));
  const { transition, noticeKey } = STATUS_ACTIONS[status];

  const confirmReopening = (): Promise<boolean> =>
    confirm({
      title: t('jobs.status.reopenTitle'),
      message: t('jobs.status.reopenMessage', { name }),
      confirmLabel: t('jobs.status.reopen'),
    });

  const changeStatus = useAction(async () => {
    if (transition === 'reopen' && !(await confirmReopening())) return;
    await requireSavedJob(jobId);
    await changeJobStatus(services, jobId, transition);
    showSuccess(t(noticeKey));
    await new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_INTERVAL_MS));
  });

  return (
    <Button
      variant={transition === 'reopen' ? 'secondary' : 'primary'}
      label={t(`jobs.status.${transition}`)}
      disabled={disabled}
      isPending={changeStatus.isPending}
      onPress={changeStatus.run}
    />
  );
}
