import { type Action, useAction } from './useAction';
import { useConfirm } from './useConfirm';
import { useLocalizer } from './useLocalizer';
import { type RunningTask, useLongTask } from './useLongTask';
import { useServices } from './useServices';

import type { DateRange } from '~/domain/dateRange';
import { createAccountantExport } from '~/services/backup/accountantExportService';
import { ZIP_MIME_TYPE } from '~/services/backup/zipWriter';
import { deleteCacheFiles } from '~/services/temporaryFiles';

export function useAccountantExport(): {
  exportRange: Action<[range: DateRange]>;
  runningTask: RunningTask | null;
} {
  const services = useServices();
  const localizer = useLocalizer();
  const confirm = useConfirm();
  const { runningTask, runTask } = useLongTask();
  const { t } = localizer;

  const exportRange = useAction(async (range: DateRange) => {
    const outcome = await runTask((options) =>
      createAccountantExport(services, { range, localizer }, options)
    );
    if (!outcome) return;
    const { uri, changedInvoiceCount } = outcome.result;
    const shouldShare =
      changedInvoiceCount === 0 ||
      (await confirm({
        title: t('backup.export.changedTitle'),
        message: t('backup.export.changedMessage', { count: changedInvoiceCount }),
        confirmLabel: t('common.actions.share'),
      }));
    if (shouldShare) await services.shareSheet.shareFiles([{ uri, mimeType: ZIP_MIME_TYPE }]);
    else await deleteCacheFiles(services.fileSystem, [uri]);
  });

  return { exportRange, runningTask };
}
