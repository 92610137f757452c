import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';

import { AmountRow } from './AmountRow';

import { Card } from '~/components/common/Card';
import { isPositive } from '~/domain/money';
import type { Totals } from '~/domain/pricing';
import type { PricingTerms } from '~/domain/pricingTerms';
import { useLocalizer } from '~/hooks/useLocalizer';
import { useProfile } from '~/hooks/useRecords';

type Props = {
  /** Null while the discount or tax rate on screen is invalid. */
  totals: Totals | null;
  terms: Partial<PricingTerms>;
  amountPaid: string;
  hasUntaxedItems: boolean;
  currency: string;
};

export function TotalsCard({
  totals,
  terms,
  amountPaid,
  hasUntaxedItems,
  currency,
}: Props): ReactNode {
  const { t, formatDecimal, formatMoney } = useLocalizer();
  const taxLabel = useProfile().taxLabel || t('pricing.summary.tax');
  const discountPercent = terms.discountType === 'percent' ? terms.discountValue : undefined;
  const discountSign = totals && isPositive(totals.discount) ? '−' : '';

  const formatAmount = (amount?: string): string => (amount ? formatMoney(amount, currency) : '—');
  const appendPercent = (label: string, percent?: string): string =>
    percent ? `${label} (${formatDecimal(percent)}%)` : label;

  return (
    <Card>
      <View className="gap-1">
        <AmountRow label={t('pricing.summary.subtotal')} amount={formatAmount(totals?.subtotal)} />
        <AmountRow
          label={appendPercent(t('pricing.discount.label'), discountPercent)}
          amount={discountSign + formatAmount(totals?.discount)}
        />
        {hasUntaxedItems && (
          <AmountRow
            color="textMuted"
            label={t('pricing.summary.taxable')}
            amount={formatAmount(totals?.taxable)}
          />
        )}
        <AmountRow
          label={appendPercent(taxLabel, terms.taxRatePct)}
          amount={formatAmount(totals?.tax)}
        />
      </View>
      <Divider bold />
      <View className="gap-1">
        <AmountRow
          variant="heading"
          label={t('pricing.summary.total')}
          amount={formatAmount(totals?.total)}
        />
        <AmountRow
          color={isPositive(amountPaid) ? 'success' : 'textMuted'}
          label={t('pricing.summary.amountPaid')}
          amount={formatAmount(amountPaid)}
        />
        {totals && isPositive(totals.credit) && (
          <AmountRow
            color="warning"
            label={t('pricing.summary.credit')}
            amount={formatAmount(totals.credit)}
          />
        )}
      </View>
    </Card>
  );
}
