import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '~/components/common/AppText';
import { Icon } from '~/components/common/Icon';
import { Touchable } from '~/components/common/Touchable';
import { getCustomerSummary } from '~/domain/customerDirectory';
import { useCustomerSuggestions } from '~/hooks/useCustomers';
import { useLocalizer } from '~/hooks/useLocalizer';
import type { Customer } from '~/types/customer';

type Props = {
  name: string;
  /** The customer who is already chosen. */
  excludedId: string | null;
  onSelect(customer: Customer): void;
};

/** Offers the saved customers whose name matches `name`, and renders nothing if none does. */
export function CustomerSuggestions({ name, excludedId, onSelect }: Props): ReactNode {
  const { t } = useLocalizer();
  const customers = useCustomerSuggestions(name).filter(({ id }) => id !== excludedId);
  if (customers.length === 0) return null;

  return (
    <View className="rounded-xl bg-accentTint px-3 py-1">
      {customers.map((customer) => {
        const summary = getCustomerSummary(customer);
        return (
          <Touchable
            key={customer.id}
            label={t('customers.picker.use', { name: customer.name })}
            accessibilityHint={summary}
            onPress={() => onSelect(customer)}
            className="flex-row items-center gap-3 py-1.5">
            <View className="flex-1">
              <AppText variant="medium" numberOfLines={1}>
                {customer.name}
              </AppText>
              {summary ? (
                <AppText variant="label" color="textMuted" numberOfLines={1}>
                  {summary}
                </AppText>
              ) : null}
            </View>
            <Icon name="arrow-top-left" color="accentText" size={20} />
          </Touchable>
        );
      })}
    </View>
  );
}
