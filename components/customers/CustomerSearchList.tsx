import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';

import { CustomerRow } from './CustomerRow';

import { EmptyState } from '~/components/common/EmptyState';
import { SearchField } from '~/components/common/SearchField';
import { SkeletonCards } from '~/components/common/SkeletonCards';
import { useCustomerSearch } from '~/hooks/useCustomers';
import { useLocalizer } from '~/hooks/useLocalizer';
import type { Customer } from '~/types/customer';

type Props = {
  jobCountsByCustomerId?: Map<string, number>;
  onSelect(customer: Customer): void;
};

export function CustomerSearchList({ jobCountsByCustomerId, onSelect }: Props): ReactNode {
  const { t } = useLocalizer();
  const [query, setQuery] = useState('');
  const { matches, matchedQuery, isSearching } = useCustomerSearch(query);
  const listRef = useRef<FlashListRef<Customer>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [matchedQuery]);

  return (
    <View className="flex-1 gap-3">
      <SearchField label={t('customers.searchPlaceholder')} value={query} onChangeText={setQuery} />
      <FlashList
        ref={listRef}
        data={matches}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <CustomerRow
            customer={item}
            jobCount={jobCountsByCustomerId?.get(item.id)}
            onSelect={onSelect}
          />
        )}
        ListEmptyComponent={
          isSearching ? (
            <SkeletonCards />
          ) : (
            <EmptyState
              icon="account-search-outline"
              title={t('customers.noResults.title')}
              message={t('customers.noResults.message')}
            />
          )
        }
        maintainVisibleContentPosition={{ disabled: true }}
        showsVerticalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
    </View>
  );
}
