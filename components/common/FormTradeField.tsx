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
  const {
    field: { ref, value, onChange, onBlur },
    error,
  } = useFormField(props);
  const [isCustom, setIsCustom] = useState(value !== '' && !isListedTrade(value));
  const options = ([...TRADES, OTHER_TRADE] as const).map((trade) => ({
    value: trade,
    label: t(`common.trades.${trade}`),
  }));

  return (
    <>
      <SelectField
        label={t('common.jobFields.trade')}
        options={options}
        value={isCustom ? OTHER_TRADE : value}
        error={isCustom ? undefined : error}
        onChange={(trade) => {
          setIsCustom(trade === OTHER_TRADE);
          onChange(trade === OTHER_TRADE ? '' : trade);
        }}
      />
      {isCustom && (
        <TextField
          ref={ref}
          label={t('common.jobFields.customTrade')}
          value={value}
          error={error}
          onChangeText={onChange}
          onBlur={onBlur}
        />
      )}
    </>
  );
}
