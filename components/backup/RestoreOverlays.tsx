import type { ReactNode } from 'react';

import { RestoreSheet } from './RestoreSheet';
import { TaskDialog } from './TaskDialog';

import { Button } from '~/components/common/Button';
import { Dialog } from '~/components/common/Dialog';
import { useLocalizer } from '~/hooks/useLocalizer';
import type { Restore } from '~/hooks/useRestore';
import { getErrorText } from '~/utils/userError';

type Props = { restore: Restore; hasUnreadableData?: boolean };

export function RestoreOverlays({ restore, hasUnreadableData }: Props): ReactNode {
  const { t } = useLocalizer();
  const { step, runningTask, confirm, dismiss } = restore;

  if (runningTask)
    return <TaskDialog title={t('backup.restore.progressTitle')} task={runningTask} />;
  if (step.name === 'confirming') {
    return (
      <RestoreSheet
        manifest={step.manifest}
        hasUnreadableData={hasUnreadableData}
        onConfirm={confirm}
        onClose={dismiss}
      />
    );
  }
  if (step.name === 'failed') {
    return (
      <Dialog
        title={t('backup.restore.failedTitle')}
        message={getErrorText(t, step.error)}
        onClose={dismiss}>
        <Button label={t('common.actions.close')} onPress={dismiss} />
      </Dialog>
    );
  }
  return null;
}
