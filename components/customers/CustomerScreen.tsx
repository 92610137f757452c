import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';

import { CustomerOverview } from './CustomerOverview';
import { LinkedJobsSheet } from './LinkedJobsSheet';

import { AppText } from '~/components/common/AppText';
import { Button } from '~/components/common/Button';
import { Card } from '~/components/common/Card';
import { Footer } from '~/components/common/Footer';
import { IconButton } from '~/components/common/IconButton';
import { NotFoundScreen } from '~/components/common/NotFoundScreen';
import { Screen } from '~/components/common/Screen';
import { Section } from '~/components/common/Section';
import { JobRow } from '~/components/jobs/JobRow';
import { NewJobSheet } from '~/components/jobs/NewJobSheet';
import { CustomerBalance } from '~/components/payments/CustomerBalance';
import { GUTTER } from '~/constants/theme';
import { useAction } from '~/hooks/useAction';
import { useConfirmDeletion } from '~/hooks/useConfirm';
import { useCustomer } from '~/hooks/useCustomers';
import { useLocalizer } from '~/hooks/useLocalizer';
import { useNotice } from '~/hooks/useNotice';
import { useFocusedJobs } from '~/hooks/useRecords';
import { useRetainedValue } from '~/hooks/useRetainedValue';
import { useServices } from '~/hooks/useServices';
import { deleteCustomer } from '~/services/customerService';
import type { Customer } from '~/types/customer';
import { goBack } from '~/utils/navigation';

function CustomerDetail({ customer }: { customer: Customer }): ReactNode {
  const { t } = useLocalizer();
  const services = useServices();
  const confirmDeletion = useConfirmDeletion();
  const { showSuccess } = useNotice();
  const [openSheet, setOpenSheet] = useState<'newJob' | 'linkedJobs' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const allJobs = useFocusedJobs();
  const jobs = useMemo(
    () => allJobs.filter((job) => job.customerId === customer.id),
    [allJobs, customer.id]
  );

  const requestDeletion = useAction(async () => {
    if (jobs.length > 0) return setOpenSheet('linkedJobs');
    const isConfirmed = await confirmDeletion({
      title: t('customers.delete.title', { name: customer.name }),
      message: t('customers.delete.message'),
    });
    if (!isConfirmed) return;
    await deleteCustomer(services, customer.id);
    goBack();
    showSuccess(t('customers.deleted'));
  });

  return (
    <Screen
      title={t('customers.detail.title')}
      actions={
        <>
          <IconButton
            icon="pencil-outline"
            label={t('customers.edit')}
            onPress={() => router.navigate(`/customers/${customer.id}/edit`)}
          />
          <IconButton
            icon="trash-can-outline"
            label={t('customers.delete.action')}
            onPress={requestDeletion.run}
          />
        </>
      }>
      <FlashList
        data={jobs}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <View className="pb-3">
            <JobRow job={item} />
          </View>
        )}
        ListHeaderComponent={
          <View className="gap-3 pt-2">
            <CustomerOverview customer={customer} />
            <CustomerBalance customerId={customer.id} />
            <Section
              title={t('customers.detail.jobs')}
              action={
                jobs.length > 0 && (
                  <AppText variant="label" color="textMuted">
                    {t('customers.jobCount', { count: jobs.length })}
                  </AppText>
                )
              }>
              {jobs.length === 0 && (
                <Card className="mb-3">
                  <AppText color="textMuted">{t('customers.detail.noJobs')}</AppText>
                </Card>
              )}
            </Section>
          </View>
        }
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: GUTTER }}
      />
      <Footer>
        <Button
          variant="primary"
          icon="plus"
          label={t('customers.detail.newJob')}
          onPress={() => setOpenSheet('newJob')}
        />
      </Footer>
      {openSheet === 'newJob' && <NewJobSheet customer={customer} onClose={closeSheet} />}
      {openSheet === 'linkedJobs' && <LinkedJobsSheet jobs={jobs} onClose={closeSheet} />}
    </Screen>
  );
}

export function CustomerScreen({ customerId }: { customerId: string }): ReactNode {
  const customer = useRetainedValue(useCustomer(customerId));
  return customer ? <CustomerDetail customer={customer} /> : <NotFoundScreen />;
}
