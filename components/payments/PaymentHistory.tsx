import type { ReactNode } from 'react';

import { RowGroup } from '~/components/common/Card';
import { EntryRow } from '~/components/common/EntryRow';
import type { IconName } from '~/components/common/Icon';
import { Section } from '~/components/common/Section';
import { useLocalizer } from '~/hooks/useLocalizer';
import { useJobDetails } from '~/hooks/useRecords';
import type { JobPayment, PaymentMethod } from '~/types/jobPayment';
import { joinParts } from '~/utils/text';

const METHOD_ICONS: Record<PaymentMethod, IconName> = {
  cash: 'cash',
  check: 'checkbook',
  card: 'credit-card-outline',
  transfer: 'bank-outline',
  other: 'wallet-outline',
};

type Props = { jobId: string; currency: string; onEdit(payment: JobPayment): void };

export function PaymentHistory({ jobId, currency, onEdit }: Props): ReactNode {
  const { t, formatDate, formatMoney } = useLocalizer();
  const payments = useJobDetails(jobId, (details) => details.payments);
  if (payments.length === 0) return null;

  return (
    <Section title={t('payments.history')}>
      <RowGroup>
        {payments.map((payment) => (
          <EntryRow
            key={payment.id}
            icon={METHOD_ICONS[payment.method]}
            title={t(`common.paymentMethods.${payment.method}`)}
            subtitle={joinParts([formatDate(payment.paidOn), payment.note])}
            amount={formatMoney(payment.amount, currency)}
            onPress={() => onEdit(payment)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
