import { type ReactNode, useMemo } from 'react';

import { OwedSummary } from './OwedSummary';

import { Banner } from '~/components/common/Banner';
import { findReceivables } from '~/domain/receivables';
import { useLocalizer } from '~/hooks/useLocalizer';
import { useFocusedJobs } from '~/hooks/useRecords';

/** Renders nothing for a customer who has never been invoiced. */
export function CustomerBalance({ customerId }: { customerId: string }): ReactNode {
  const { t } = useLocalizer();
  const jobs = useFocusedJobs();
  const invoicedJobs = useMemo(
    () => jobs.filter((job) => job.customerId === customerId && job.invoice),
    [jobs, customerId]
  );
  const receivables = findReceivables(invoicedJobs);

  if (invoicedJobs.length === 0) return null;
  if (receivables.length === 0) return <Banner tone="success" text={t('payments.owed.settled')} />;
  return <OwedSummary title={t('payments.owed.customerBalance')} receivables={receivables} />;
}
