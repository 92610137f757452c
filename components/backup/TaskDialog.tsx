import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '~/components/common/Button';
import { Dialog } from '~/components/common/Dialog';
import { Progress } from '~/components/common/Progress';
import { useLocalizer } from '~/hooks/useLocalizer';
import type { RunningTask } from '~/hooks/useLongTask';
import type { TaskProgress } from '~/services/backup/progress';
import type { Localizer } from '~/utils/localizer';

function getProgressLabel(
  { stage, completedCount, totalCount }: TaskProgress,
  { t, formatByteCount, formatCount }: Localizer
): string {
  const formatQuantity = (count: number): string =>
    stage === 'checking' || stage === 'exporting' ? formatCount(count) : formatByteCount(count);
  return t(`backup.progress.${stage}`, {
    completed: formatQuantity(completedCount),
    total: formatQuantity(totalCount),
  });
}

/** Only its button cancels, so that a stray touch does not discard minutes of work. */
export function TaskDialog({ title, task }: { title: string; task: RunningTask }): ReactNode {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { progress } = task;
  return (
    <Dialog title={title} message={t('backup.progress.message')} onClose={() => {}}>
      <View className="gap-5">
        <Progress
          label={progress ? getProgressLabel(progress, localizer) : t('backup.progress.preparing')}
          fraction={progress ? progress.completedCount / Math.max(progress.totalCount, 1) : 0}
        />
        <Button
          label={t('common.actions.cancel')}
          isPending={task.isCancelling}
          onPress={task.cancel}
        />
      </View>
    </Dialog>
  );
}
