import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';

import { LogoField } from './LogoField';

import { Card } from '~/components/common/Card';
import { FormTextField } from '~/components/common/FormTextField';
import { Section } from '~/components/common/Section';
import { SelectField } from '~/components/common/SelectField';
import { INPUT_PRESETS } from '~/components/common/inputPresets';
import { CURRENCIES } from '~/constants/currencies';
import type { ProfileInput } from '~/domain/businessProfile';
import { useLocalizer } from '~/hooks/useLocalizer';
import { useServices } from '~/hooks/useServices';

type Props = { control: Control<ProfileInput>; isOnboarding?: boolean };

export function ProfileFields({ control, isOnboarding }: Props): ReactNode {
  const { t } = useLocalizer();
  const { field: currencyField } = useController({ control, name: 'currency' });
  const { currencyCode } = useServices().deviceLocale;

  const currencyOptions: { value: string; label: string }[] = CURRENCIES.map((code) => ({
    value: code,
    label: `${code} · ${t(`profile.currencies.${code}`)}`,
  }));
  // The device's currency and the stored one are offered even when the list lacks them.
  for (const code of [currencyCode, currencyField.value]) {
    if (code && !currencyOptions.some(({ value }) => value === code))
      currencyOptions.unshift({ value: code, label: code });
  }

  return (
    <>
      <Card>
        <FormTextField
          control={control}
          name="name"
          label={t('profile.name')}
          {...INPUT_PRESETS.organization}
        />
        <FormTextField
          control={control}
          name="tradeLine"
          label={t('profile.tradeLine')}
          placeholder={t('profile.tradeLinePlaceholder')}
        />
        <LogoField control={control} />
      </Card>
      <Section title={t('profile.contact')}>
        <Card>
          <FormTextField
            control={control}
            name="address"
            label={t('profile.address')}
            minLineCount={2}
            {...INPUT_PRESETS.street}
          />
          <FormTextField
            control={control}
            name="phone"
            label={t('common.customerFields.phone')}
            {...INPUT_PRESETS.phone}
          />
          <FormTextField
            control={control}
            name="email"
            label={t('common.customerFields.email')}
            isLastField={isOnboarding}
            {...INPUT_PRESETS.email}
          />
        </Card>
      </Section>
      <Section title={t('profile.billing')}>
        <Card>
          <SelectField
            label={t('profile.currency')}
            hint={isOnboarding ? undefined : t('profile.currencyHint')}
            options={currencyOptions}
            value={currencyField.value}
            onChange={currencyField.onChange}
          />
          {!isOnboarding && (
            <>
              <FormTextField
                control={control}
                name="taxId"
                label={t('common.customerFields.taxId')}
                {...INPUT_PRESETS.code}
              />
              <FormTextField
                control={control}
                name="licenseNumber"
                label={t('profile.licenseNumber')}
                isLastField
                {...INPUT_PRESETS.code}
              />
            </>
          )}
        </Card>
      </Section>
    </>
  );
}
