import { type ReactNode, useState } from 'react';

import { DepositField } from './DepositField';
import { DiscountAndTaxFields } from './DiscountAndTaxFields';
import { LineItemCard } from './LineItemCard';
import { PricingFooter } from './PricingFooter';
import { TotalsCard } from './TotalsCard';

import { Banner } from '~/components/common/Banner';
import { ScreenBody } from '~/components/common/ScreenBody';
import { PaymentHistory } from '~/components/payments/PaymentHistory';
import { PaymentSheet } from '~/components/payments/PaymentSheet';
import { isPositive } from '~/domain/money';
import { useAction } from '~/hooks/useAction';
import { useRequireSavedJob } from '~/hooks/useAutosave';
import { useJobLineItems } from '~/hooks/useJobLineItems';
import { useLiveTotals } from '~/hooks/useLiveTotals';
import { useLocalizer } from '~/hooks/useLocalizer';
import { useOpenPreview } from '~/hooks/useOpenPreview';
import type { PaymentTarget } from '~/hooks/usePaymentForm';
import { usePricingTermsForm } from '~/hooks/usePricingTermsForm';
import { useJobDetails, useJobDetailsGetter } from '~/hooks/useRecords';
import type { JobPayment } from '~/types/jobPayment';

export function PricingTab({ jobId }: { jobId: string }): ReactNode {
  const { t, formatMoney } = useLocalizer();
  const openPreview = useOpenPreview(jobId);
  const requireSavedJob = useRequireSavedJob();
  const getJobDetails = useJobDetailsGetter(jobId);
  const { currency, isLocked, amountPaid, invoiceNumber, invoiceTotal } = useJobDetails(
    jobId,
    ({ job }) => ({
      currency: job.currency,
      isLocked: job.status === 'completed',
      amountPaid: job.amountPaid,
      invoiceNumber: job.invoice?.number,
      invoiceTotal: job.invoice?.total,
    })
  );
  const { items, actions } = useJobLineItems(jobId);
  const termsForm = usePricingTermsForm(jobId);
  const totals = useLiveTotals(jobId, termsForm.validTerms);
  const [paymentTarget, setPaymentTarget] = useState<PaymentTarget | null>(null);

  const openPayment = useAction(async (payment?: JobPayment) => {
    await requireSavedJob(jobId);
    const { job } = getJobDetails();
    setPaymentTarget({ job, total: job.total, payment });
  });

  return (
    <ScreenBody
      footer={
        <PricingFooter
          totals={totals}
          currency={currency}
          hasItems={items.length > 0}
          onRecordPayment={openPayment.run}
          onOpenInvoice={() => openPreview('invoice')}
        />
      }>
      {isLocked && <Banner tone="neutral" icon="lock-outline" text={t('pricing.locked')} />}
      <LineItemCard items={items} currency={currency} actions={actions} isReadOnly={isLocked} />
      <DiscountAndTaxFields termsForm={termsForm} currency={currency} />
      <TotalsCard
        totals={totals}
        terms={termsForm.validTerms}
        amountPaid={amountPaid}
        hasUntaxedItems={items.some((item) => !item.isTaxable)}
        currency={currency}
      />
      {totals && isPositive(totals.credit) && (
        <Banner
          tone="warning"
          text={t('pricing.overpaid', { credit: formatMoney(totals.credit, currency) })}
        />
      )}
      {totals && invoiceNumber && invoiceTotal && invoiceTotal !== totals.total ? (
        <Banner
          tone="info"
          text={t('pricing.invoiceOutdated', {
            number: invoiceNumber,
            total: formatMoney(invoiceTotal, currency),
          })}
        />
      ) : null}
      <DepositField termsForm={termsForm} currency={currency} total={totals?.total} />
      <PaymentHistory jobId={jobId} currency={currency} onEdit={openPayment.run} />
      {paymentTarget && (
        <PaymentSheet target={paymentTarget} onClose={() => setPaymentTarget(null)} />
      )}
    </ScreenBody>
  );
}
