import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { CustomerFormFields } from './CustomerFormFields';

import { AppText } from '~/components/common/AppText';
import { Button } from '~/components/common/Button';
import { NotFoundScreen } from '~/components/common/NotFoundScreen';
import { Screen } from '~/components/common/Screen';
import { ScreenBody } from '~/components/common/ScreenBody';
import { savedCustomerSchema } from '~/domain/customerSchemas';
import { useAction } from '~/hooks/useAction';
import { useCustomer } from '~/hooks/useCustomers';
import { useLeaveGuard } from '~/hooks/useLeaveGuard';
import { useLocalizer } from '~/hooks/useLocalizer';
import { useNotice } from '~/hooks/useNotice';
import { useServices } from '~/hooks/useServices';
import { createCustomer, updateCustomer } from '~/services/customerService';
import { EMPTY_CUSTOMER_FIELDS } from '~/types/customer';
import { goBack } from '~/utils/navigation';

/** Edits the customer with `customerId`, or adds one when it is absent. */
export function CustomerFormScreen({ customerId }: { customerId?: string }): ReactNode {
  const { t } = useLocalizer();
  const services = useServices();
  const { showSuccess } = useNotice();
  const customer = useCustomer(customerId);
  const form = useForm({
    resolver: zodResolver(savedCustomerSchema),
    defaultValues: customer ?? EMPTY_CUSTOMER_FIELDS,
    mode: 'onTouched',
  });
  const { allowLeaving } = useLeaveGuard(form.formState.isDirty);

  const save = useAction(
    form.handleSubmit(async (fields) => {
      if (customerId) {
        await updateCustomer(services, customerId, fields);
        allowLeaving();
        goBack();
      } else {
        const { id } = await createCustomer(services, fields);
        allowLeaving();
        router.replace(`/customers/${id}`);
      }
      showSuccess(t('customers.saved'));
    })
  );

  if (customerId && !customer) return <NotFoundScreen />;
  return (
    <Screen title={t(customer ? 'customers.edit' : 'customers.add')}>
      <ScreenBody
        footer={
          <Button
            variant="primary"
            label={t('customers.form.save')}
            isPending={save.isPending}
            onPress={save.run}
          />
        }>
        <FormProvider {...form}>
          <CustomerFormFields />
        </FormProvider>
        {customer && (
          <AppText variant="label" color="textMuted">
            {t('customers.form.editHint')}
          </AppText>
        )}
      </ScreenBody>
    </Screen>
  );
}
