import { router } from 'expo-router';
import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import { CustomerSearchList } from './CustomerSearchList';

import { Button } from '~/components/common/Button';
import { EmptyState } from '~/components/common/EmptyState';
import { IconButton } from '~/components/common/IconButton';
import { TabScreen } from '~/components/common/Screen';
import { ScreenBody } from '~/components/common/ScreenBody';
import { countJobsByCustomerId } from '~/domain/customerDirectory';
import { useLocalizer } from '~/hooks/useLocalizer';
import { useFocusedJobs, useRecords } from '~/hooks/useRecords';
import type { Customer } from '~/types/customer';

function openCustomer({ id }: Customer): void {
  router.navigate(`/customers/${id}`);
}

function openNewCustomer(): void {
  router.navigate('/customers/add');
}

export function CustomersScreen(): ReactNode {
  const { t } = useLocalizer();
  const hasCustomers = useRecords(({ customers }) => customers.length > 0);
  const jobs = useFocusedJobs();
  const jobCounts = useMemo(() => countJobsByCustomerId(jobs), [jobs]);

  if (!hasCustomers) {
    return (
      <TabScreen title={t('common.tabs.customers')}>
        <ScreenBody>
          <EmptyState
            icon="account-plus-outline"
            title={t('customers.empty.title')}
            message={t('customers.empty.message')}>
            <Button variant="primary" label={t('customers.add')} onPress={openNewCustomer} />
          </EmptyState>
        </ScreenBody>
      </TabScreen>
    );
  }
  return (
    <TabScreen
      title={t('common.tabs.customers')}
      actions={
        <IconButton
          variant="primary"
          icon="plus"
          label={t('customers.add')}
          onPress={openNewCustomer}
        />
      }>
      <View className="flex-1 px-5">
        <CustomerSearchList jobCountsByCustomerId={jobCounts} onSelect={openCustomer} />
      </View>
    </TabScreen>
  );
}
