import { type ReactNode, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { CONTACT_ICONS } from './contactIcons';

import { Button } from '~/components/common/Button';
import { Card } from '~/components/common/Card';
import { Columns } from '~/components/common/Columns';
import { FormTextField } from '~/components/common/FormTextField';
import { IconButton } from '~/components/common/IconButton';
import { INPUT_PRESETS } from '~/components/common/inputPresets';
import { type ContactMethod, createContactUrl } from '~/domain/contactUrls';
import { useLocalizer } from '~/hooks/useLocalizer';
import { useOpenContactUrl } from '~/hooks/useOpenContactUrl';
import type { CustomerFields } from '~/types/customer';

/** Appears once the field that it needs is valid. */
function ContactButton({ method }: { method: ContactMethod }): ReactNode {
  const { t } = useLocalizer();
  const openContactUrl = useOpenContactUrl();
  const [phone, email] = useWatch<CustomerFields, ['phone', 'email']>({ name: ['phone', 'email'] });
  const url = createContactUrl(method, { phone, email });
  if (!url) return null;
  return (
    <IconButton
      icon={CONTACT_ICONS[method]}
      color="accentText"
      label={t(`customers.contact.${method}`)}
      onPress={() => openContactUrl(url)}
    />
  );
}

type Props = {
  /** Shown under the name field. */
  suggestions?: ReactNode;
  onBlur?(): void;
};

/** Needs a `FormProvider` whose values include the fields of `customerInputSchema`. */
export function CustomerFormFields({ suggestions, onBlur }: Props): ReactNode {
  const { t } = useLocalizer();
  const { control } = useFormContext<CustomerFields>();
  const [isBillingOpen, setIsBillingOpen] = useState(false);
  const hasBillingValue = useWatch({ control, name: ['taxId', 'billingAddress'] }).some(Boolean);
  // The fields stay open while their text is being cleared.
  if (hasBillingValue && !isBillingOpen) setIsBillingOpen(true);

  function getFieldProps(name: keyof CustomerFields): {
    control: typeof control;
    name: typeof name;
    label: string;
    onBlur(): void;
  } {
    return {
      control,
      name,
      label: t(`common.customerFields.${name}`),
      onBlur: () => onBlur?.(),
    };
  }

  return (
    <Card className={isBillingOpen ? '' : 'pb-1'}>
      <FormTextField {...getFieldProps('name')} {...INPUT_PRESETS.name} />
      {suggestions}
      <FormTextField {...getFieldProps('street')} {...INPUT_PRESETS.street} />
      <FormTextField {...getFieldProps('city')} {...INPUT_PRESETS.city} />
      <Columns>
        <FormTextField {...getFieldProps('region')} {...INPUT_PRESETS.region} />
        <FormTextField {...getFieldProps('postalCode')} {...INPUT_PRESETS.postalCode} />
      </Columns>
      <FormTextField
        {...getFieldProps('phone')}
        {...INPUT_PRESETS.phone}
        trailing={
          <>
            <ContactButton method="call" />
            <ContactButton method="text" />
          </>
        }
      />
      <FormTextField
        {...getFieldProps('email')}
        {...INPUT_PRESETS.email}
        isLastField={!isBillingOpen}
        trailing={<ContactButton method="email" />}
      />
      {isBillingOpen ? (
        <>
          <FormTextField {...getFieldProps('taxId')} {...INPUT_PRESETS.code} />
          <FormTextField
            {...getFieldProps('billingAddress')}
            {...INPUT_PRESETS.street}
            minLineCount={2}
          />
        </>
      ) : (
        <Button
          variant="text"
          isSmall
          icon="plus"
          label={t('customers.form.billing')}
          onPress={() => setIsBillingOpen(true)}
          className="-mt-2"
        />
      )}
    </Card>
  );
}
