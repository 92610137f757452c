import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '~/components/common/Button';
import { AmountDueCard } from '~/components/payments/AmountDueCard';
import type { Totals } from '~/domain/pricing';
import { useCompactLayout } from '~/hooks/useCompactLayout';
import { useLocalizer } from '~/hooks/useLocalizer';

type Props = {
  totals: Totals | null;
  currency: string;
  hasItems: boolean;
  onRecordPayment(): void;
  onOpenInvoice(): void;
};

export function PricingFooter({
  totals,
  currency,
  hasItems,
  onRecordPayment,
  onOpenInvoice,
}: Props): ReactNode {
  const { t } = useLocalizer();
  const isCompact = useCompactLayout();
  const buttonClasses = isCompact ? 'shrink grow' : 'flex-1';
  return (
    <>
      <AmountDueCard
        amountDue={totals?.amountDue}
        status={totals?.paymentStatus}
        currency={currency}
      />
      {/* Stacked buttons would leave no room for the fields above an open keyboard. */}
      <View className="flex-row gap-3">
        <Button label={t('payments.record')} onPress={onRecordPayment} className={buttonClasses} />
        <Button
          variant="primary"
          icon={isCompact ? undefined : 'file-document-outline'}
          label={t('common.documentKinds.invoice')}
          disabled={!hasItems}
          onPress={onOpenInvoice}
          className={buttonClasses}
        />
      </View>
    </>
  );
}
