import { isBackupDue } from '~/domain/backupReminder';
import { buildCustomer, buildJob } from '~/test/support/builders';

const NOW = new Date('2027-03-01T12:00:00.000Z');
const getTimeDaysAgo = (dayCount: number) =>
  new Date(NOW.getTime() - dayCount * 86_400_000).toISOString();

/** Each value is a number of days before now. */
function checkReminder({
  created = 90,
  edited = 1,
  backedUp = 0,
  dismissed = 0,
  customerAdded = 90,
}) {
  return isBackupDue(
    {
      jobs: [buildJob({ createdAt: getTimeDaysAgo(created), updatedAt: getTimeDaysAgo(edited) })],
      customers: [buildCustomer({ createdAt: getTimeDaysAgo(customerAdded) })],
    },
    {
      lastBackupAt: backedUp ? getTimeDaysAgo(backedUp) : null,
      backupReminderDismissedAt: dismissed ? getTimeDaysAgo(dismissed) : null,
    },
    NOW
  );
}

test.each([
  ['30 days after the first job', { created: 30 }],
  ['30 days after a backup, with an edited job', { backedUp: 30 }],
  ['30 days after a backup, with a new customer', { backedUp: 30, edited: 40, customerAdded: 2 }],
  ['30 days after a dismissal', { dismissed: 30 }],
])('is due %s', (_name, days) => {
  expect(checkReminder(days)).toBe(true);
});

test.each([
  ['29 days after the first job', { created: 29 }],
  ['29 days after a backup', { backedUp: 29 }],
  ['when nothing changed after the backup', { backedUp: 60, edited: 61 }],
  ['29 days after a dismissal', { dismissed: 29 }],
])('is not due %s', (_name, days) => {
  expect(checkReminder(days)).toBe(false);
});
