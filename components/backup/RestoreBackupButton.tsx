import type { ReactNode } from 'react';

import { RestoreOverlays } from './RestoreOverlays';

import { Button } from '~/components/common/Button';
import { useLocalizer } from '~/hooks/useLocalizer';
import { useRestore } from '~/hooks/useRestore';

type Props = {
  /** Adds a warning that the restore replaces the data that failed to open. */
  hasUnreadableData?: boolean;
  onRestored?(): void;
};

/** For a phone without usable data: during onboarding, or after the data failed to open. */
export function RestoreBackupButton({ hasUnreadableData, onRestored }: Props): ReactNode {
  const { t } = useLocalizer();
  const restore = useRestore(onRestored);
  return (
    <>
      <Button
        variant="text"
        icon="backup-restore"
        label={t('backup.restore.title')}
        isPending={restore.isPending}
        onPress={restore.chooseFile}
      />
      <RestoreOverlays restore={restore} hasUnreadableData={hasUnreadableData} />
    </>
  );
}
