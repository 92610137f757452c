import { type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { SelectField } from './SelectField';
import { TextField } from './TextField';

import { isListedTrade, TRADES } from '~/domain/trades';
import { type FormFieldProps, useFormField } from '~/hooks/useFormField';
import { useLocalizer } from '~/hooks/useLocalizer';

const OTHER_TRADE = 'other';

/** Picks a listed trade, or "Other trade" with a field for the owner's own text. */
export function FormTradeField<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output>
): ReactNode {
  const { t } = useLocalizer();
  const { field, error } = useFormField(props);
  const [isCustom, setIsCustom] = useState(field.value !== '' && !isListedTrade(field.value));
  const options = [...TRADES, OTHER_TRADE as typeof OTHER_TRADE].map((value) => ({
    value,
    label: t(`common.trades.${value}`),
  }));

  return (
    <>
      <SelectField
        label={t('common.jobFields.trade')}
        options={options}
        value={isCustom ? OTHER_TRADE : field.value}
        error={isCustom ? undefined : error}
        onChange={(trade) => {
          setIsCustom(trade === OTHER_TRADE);
          field.onChange(trade === OTHER_TRADE ? '' : trade);
        }}
      />
      {isCustom && (
        <TextField
          ref={field.ref}
          label={t('common.jobFields.customTrade')}
          value={field.value}
          error={error}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
        />
      )}
    </>
  );
}
