import { isOverdue, type Receivable } from './receivables';

import type { BusinessProfile } from '~/types/businessProfile';
import type { Localizer } from '~/utils/localizer';

/** Returns a plain-text message in the localizer's language, for the owner to edit and share. */
export function createReminderText(
  receivable: Receivable,
  profile: BusinessProfile,
  today: string,
  { t, formatLongDate, formatMoney }: Localizer
): string {
  const { job, invoice, amountDue } = receivable;
  const { name } = job.customerSnapshot;
  const dueDateKey = isOverdue(receivable, today) ? 'wasDue' : 'isDue';
  const sentences = [
    t('payments.reminder.text.balance', {
      number: invoice.number,
      amount: formatMoney(amountDue, job.currency),
    }),
    invoice.dueDate &&
      t(`payments.reminder.text.${dueDateKey}`, { date: formatLongDate(invoice.dueDate) }),
    t('payments.reminder.text.alreadyPaid'),
  ];
  const paragraphs = [
    name ? t('payments.reminder.text.greeting', { name }) : '',
    sentences.filter(Boolean).join(' '),
    profile.paymentInstructions,
    [t('payments.reminder.text.closing'), profile.name, profile.phone].filter(Boolean).join('\n'),
  ];
  return paragraphs.filter(Boolean).join('\n\n');
}
