import { type Action, useAction } from './useAction';
import { useAutosave } from './useAutosave';
import { useConfirmDeletion } from './useConfirm';
import { useLocalizer } from './useLocalizer';
import { useNotice } from './useNotice';
import { useServices } from './useServices';

import { deleteJob } from '~/services/jobService';

/** Asks, then deletes the job. It reads none of the job's stores, so a damaged job can go too. */
export function useDeleteJob(jobId: string, onDeleted: () => void): Action<[]> {
  const { t } = useLocalizer();
  const services = useServices();
  const autosave = useAutosave();
  const confirmDeletion = useConfirmDeletion();
  const { showSuccess } = useNotice();

  return useAction(async () => {
    const job = services.repository.getRecords().jobs.find(({ id }) => id === jobId);
    const name = job?.customerSnapshot.name;
    const invoiceMessage = job?.invoice
      ? ` ${t('jobs.delete.invoiceMessage', { number: job.invoice.number })}`
      : '';
    const isConfirmed = await confirmDeletion({
      title: name ? t('jobs.delete.namedTitle', { name }) : t('jobs.delete.title'),
      message: `${t('jobs.delete.message')}${invoiceMessage}`,
    });
    if (!isConfirmed) return;
    await deleteJob(services, jobId);
    autosave.cancel(jobId);
    showSuccess(t('jobs.delete.done'));
    onDeleted();
  });
}
