import type { Preferences } from '~/types/preferences';
import type { Records } from '~/types/records';

const REMINDER_INTERVAL_MS = 30 * 24 * 60 * 60 * 1_000;

/**
 * True once 30 days have passed since the last backup (or the first job) and since the last
 * dismissal, provided that a job or a customer is newer than that backup.
 */
export function isBackupDue(
  { jobs, customers }: Pick<Records, 'jobs' | 'customers'>,
  preferences: Pick<Preferences, 'lastBackupAt' | 'backupReminderDismissedAt'>,
  currentTime: Date
): boolean {
  const { lastBackupAt, backupReminderDismissedAt } = preferences;
  const startTime = lastBackupAt ?? jobs[jobs.length - 1]?.createdAt;
  const cutoffTime = new Date(currentTime.getTime() - REMINDER_INTERVAL_MS).toISOString();
  if (!startTime || startTime > cutoffTime) return false;
  if (backupReminderDismissedAt && backupReminderDismissedAt > cutoffTime) return false;
  return (
    !lastBackupAt ||
    jobs.some(({ updatedAt }) => updatedAt > lastBackupAt) ||
    customers.some(({ createdAt }) => createdAt > lastBackupAt)
  );
}
