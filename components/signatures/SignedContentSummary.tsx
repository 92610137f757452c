import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';

import { AppText } from '~/components/common/AppText';
import { Card } from '~/components/common/Card';
import { getAddressLines } from '~/domain/address';
import { isPositive } from '~/domain/money';
import { calculateJobTotals, calculateLineTotal } from '~/domain/pricing';
import { useLocalizer } from '~/hooks/useLocalizer';
import { useJobDetails, useProfile } from '~/hooks/useRecords';

function AmountLine({ label, amount }: { label: string; amount: string }): ReactNode {
  return (
    <View className="flex-row gap-3">
      <AppText variant="label" color="textSecondary" className="flex-1">
        {label}
      </AppText>
      <AppText variant="label" isTabular>
        {amount}
      </AppText>
    </View>
  );
}

/** Shows the signer everything that the signature covers. */
export function SignedContentSummary({ jobId }: { jobId: string }): ReactNode {
  const { t, formatDecimal, formatMoney } = useLocalizer();
  const taxLabel = useProfile().taxLabel || t('pdf.tax');
  const details = useJobDetails(jobId, ({ job, lineItems, payments }) => ({
    job,
    lineItems,
    payments,
  }));
  const { job, lineItems } = details;
  const { discount, tax, total } = calculateJobTotals(details);
  const formatAmount = (amount: string): string => formatMoney(amount, job.currency);

  return (
    <>
      {lineItems.length > 0 && (
        <Card isTinted>
          <View className="flex-row flex-wrap items-center justify-between gap-x-3">
            <AppText color="textSecondary">{t('pdf.total')}</AppText>
            <AppText variant="subtitle" isTabular>
              {formatAmount(total)}
            </AppText>
          </View>
          {isPositive(job.depositAmount) && (
            <AmountLine
              label={t('pdf.depositRequested')}
              amount={formatAmount(job.depositAmount)}
            />
          )}
        </Card>
      )}
      <Card>
        <View>
          <AppText variant="strong">{job.customerSnapshot.name || t('common.unnamedJob')}</AppText>
          <AppText variant="label" color="textMuted">
            {getAddressLines(job.customerSnapshot).join(', ')}
          </AppText>
        </View>
        {job.workDetails !== '' && <AppText variant="label">{job.workDetails}</AppText>}
        {lineItems.length > 0 && <Divider bold />}
        {lineItems.map((item) => (
          <AmountLine
            key={item.id}
            label={`${formatDecimal(item.quantity)} × ${item.description}`}
            amount={formatAmount(calculateLineTotal(item))}
          />
        ))}
        {isPositive(discount) && (
          <AmountLine label={t('pdf.discount')} amount={`−${formatAmount(discount)}`} />
        )}
        {isPositive(tax) && <AmountLine label={taxLabel} amount={formatAmount(tax)} />}
      </Card>
    </>
  );
}
