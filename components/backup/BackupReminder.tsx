import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Banner } from '~/components/common/Banner';
import { Button } from '~/components/common/Button';
import { isBackupDue } from '~/domain/backupReminder';
import { useAction } from '~/hooks/useAction';
import { useLocalizer } from '~/hooks/useLocalizer';
import { usePreference, useUpdatePreferences } from '~/hooks/usePreferences';
import { useRecords } from '~/hooks/useRecords';
import { useServices } from '~/hooks/useServices';

/** Renders nothing unless a backup is due. */
export function BackupReminder(): ReactNode {
  const { t } = useLocalizer();
  const { getCurrentTime } = useServices();
  const lastBackupAt = usePreference('lastBackupAt');
  const backupReminderDismissedAt = usePreference('backupReminderDismissedAt');
  const updatePreferences = useUpdatePreferences();
  const isDue = useRecords((records) =>
    isBackupDue(records, { lastBackupAt, backupReminderDismissedAt }, getCurrentTime())
  );
  const dismiss = useAction(() =>
    updatePreferences({ backupReminderDismissedAt: getCurrentTime().toISOString() })
  );

  if (!isDue) return null;
  return (
    <Banner tone="info" icon="archive-arrow-up-outline" text={t('backup.reminder.message')}>
      <Button
        variant="text"
        isSmall
        label={t('backup.reminder.action')}
        onPress={() => router.navigate('/settings/backup')}
      />
      <Button variant="text" isSmall label={t('backup.reminder.dismiss')} onPress={dismiss.run} />
    </Banner>
  );
}
