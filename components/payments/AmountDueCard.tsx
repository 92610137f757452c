import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PaymentBadge } from './PaymentBadge';

import { AppText } from '~/components/common/AppText';
import type { PaymentStatus } from '~/domain/pricing';
import { useLocalizer } from '~/hooks/useLocalizer';

type Props = {
  /** Absent while it cannot be calculated. */
  amountDue?: string;
  status?: PaymentStatus;
  currency: string;
};

export function AmountDueCard({ amountDue, status, currency }: Props): ReactNode {
  const { t, formatMoney } = useLocalizer();
  const amountText = amountDue ? formatMoney(amountDue, currency) : '—';
  const statusText = status && t(`common.paymentStatus.${status}`);
  return (
    <View
      accessible
      role="group"
      aria-label={[t('payments.amountDue'), amountText, statusText].filter(Boolean).join(', ')}
      className="flex-row flex-wrap items-center gap-x-2 rounded-2xl bg-accentTint px-4 py-3">
      <AppText maxFontSizeMultiplier={1.4}>{t('payments.amountDue')}</AppText>
      <PaymentBadge status={status ?? null} />
      <AppText
        variant="subtitle"
        isTabular
        maxFontSizeMultiplier={1.4}
        className="shrink grow text-right">
        {amountText}
      </AppText>
    </View>
  );
}
