import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { CustomerAvatar } from './CustomerAvatar';

import { AppText } from '~/components/common/AppText';
import { Touchable } from '~/components/common/Touchable';
import { getCustomerSummary } from '~/domain/customerDirectory';
import { useCompactLayout } from '~/hooks/useCompactLayout';
import { useLocalizer } from '~/hooks/useLocalizer';
import type { Customer } from '~/types/customer';

type Props = { customer: Customer; jobCount?: number; onSelect(customer: Customer): void };

export const CustomerRow = memo(function CustomerRow({
  customer,
  jobCount,
  onSelect,
}: Props): ReactNode {
  const { t } = useLocalizer();
  const isCompact = useCompactLayout();
  const summary = getCustomerSummary(customer);
  const jobCountText = jobCount ? t('customers.jobCount', { count: jobCount }) : '';
  return (
    <Touchable
      label={[customer.name, summary, jobCountText].filter(Boolean).join(', ')}
      onPress={() => onSelect(customer)}
      className="mb-3 flex-row items-center gap-3 rounded-2xl bg-card px-4 py-3">
      <CustomerAvatar name={customer.name} />
      <View className="flex-1">
        <View className="flex-row items-baseline gap-3">
          <AppText variant="strong" numberOfLines={2} className="flex-1">
            {customer.name}
          </AppText>
          {jobCountText && !isCompact ? (
            <AppText variant="label" color="textMuted" isTabular>
              {jobCountText}
            </AppText>
          ) : null}
        </View>
        {summary ? (
          <AppText variant="label" color="textMuted" numberOfLines={1}>
            {summary}
          </AppText>
        ) : null}
      </View>
    </Touchable>
  );
});
