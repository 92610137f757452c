import { type ReactNode, useState } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';

import { Button } from '~/components/common/Button';
import { Section } from '~/components/common/Section';
import { CustomerFormFields } from '~/components/customers/CustomerFormFields';
import { CustomerPickerSheet } from '~/components/customers/CustomerPickerSheet';
import { CustomerSuggestions } from '~/components/customers/CustomerSuggestions';
import type { JobInfo } from '~/domain/jobInfo';
import { useAction } from '~/hooks/useAction';
import { useAutosave } from '~/hooks/useAutosave';
import { useLocalizer } from '~/hooks/useLocalizer';
import { useJobDetails, useRecords } from '~/hooks/useRecords';
import { useServices } from '~/hooks/useServices';
import { assignCustomer } from '~/services/jobService';
import { type Customer, customerFieldsSchema } from '~/types/customer';

type SuggestionProps = { jobId: string; onSelect(customer: Customer): void };

/** Appears once the name has been typed in, and goes away when a saved customer is chosen. */
function NameSuggestions({ jobId, onSelect }: SuggestionProps): ReactNode {
  const customerId = useJobDetails(jobId, ({ job }) => job.customerId);
  const name = useWatch<JobInfo, 'name'>({ name: 'name' });
  const { dirtyFields } = useFormState<JobInfo>({ name: 'name' });
  return (
    dirtyFields.name && (
      <CustomerSuggestions name={name} excludedId={customerId} onSelect={onSelect} />
    )
  );
}

type Props = { jobId: string; onFinishEditing(): void };

export function CustomerSection({ jobId, onFinishEditing }: Props): ReactNode {
  const { t } = useLocalizer();
  const services = useServices();
  const autosave = useAutosave();
  const { getValues, reset } = useFormContext<JobInfo>();
  const hasCustomers = useRecords(({ customers }) => customers.length > 0);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const selectCustomer = useAction(async (customer: Customer) => {
    await autosave.flush();
    await assignCustomer(services, jobId, customer);
    reset({ ...getValues(), ...customerFieldsSchema.parse(customer) });
    onFinishEditing();
  });

  return (
    <Section
      title={t('jobs.info.customer')}
      action={
        hasCustomers && (
          <Button
            variant="text"
            isSmall
            icon="account-search-outline"
            label={t('jobs.info.savedCustomer')}
            onPress={() => setIsPickerOpen(true)}
          />
        )
      }>
      <CustomerFormFields
        suggestions={<NameSuggestions jobId={jobId} onSelect={selectCustomer.run} />}
        onBlur={onFinishEditing}
      />
      {isPickerOpen && (
        <CustomerPickerSheet onSelect={selectCustomer.run} onClose={() => setIsPickerOpen(false)} />
      )}
    </Section>
  );
}
