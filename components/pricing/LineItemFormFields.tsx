import { type ReactNode, useState } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';

import { AmountRow } from './AmountRow';
import { FormDecimalField } from './FormDecimalField';
import { PriceSuggestions } from './PriceSuggestions';

import { Card } from '~/components/common/Card';
import { Columns } from '~/components/common/Columns';
import { FormTextField } from '~/components/common/FormTextField';
import { SelectField } from '~/components/common/SelectField';
import { SwitchRow } from '~/components/common/SwitchRow';
import { formatDecimalInput, parseDecimalInput } from '~/domain/decimalInput';
import { calculateLineTotal } from '~/domain/pricing';
import { useLocalizer } from '~/hooks/useLocalizer';
import { type LineItemFields, lineItemKindSchema } from '~/types/lineItem';
import type { PriceEntry } from '~/types/priceEntry';

const USER_EDIT = { shouldDirty: true, shouldValidate: true };

type Props = { form: UseFormReturn<LineItemFields>; currency: string; isNew: boolean };

export function LineItemFormFields({ form, currency, isNew }: Props): ReactNode {
  const { t, decimalSeparator, formatMoney, getCurrencySymbol } = useLocalizer();
  const { control, setValue } = form;
  const [isSuggesting, setIsSuggesting] = useState(false);
  const [kind, description, quantityText, unitPriceText, isTaxable] = useWatch({
    control,
    name: ['kind', 'description', 'quantity', 'unitPrice', 'isTaxable'],
  });
  const unitPriceOptions = { fieldType: 'unitPrice', decimalSeparator } as const;
  const quantity = parseDecimalInput(quantityText, { fieldType: 'quantity', decimalSeparator });
  const unitPrice = parseDecimalInput(unitPriceText, unitPriceOptions);
  const lineTotal =
    quantity.ok && unitPrice.ok
      ? calculateLineTotal({ quantity: quantity.value, unitPrice: unitPrice.value })
      : null;

  function applySuggestion(entry: PriceEntry): void {
    setIsSuggesting(false);
    setValue('description', entry.description, USER_EDIT);
    setValue('kind', entry.kind, USER_EDIT);
    setValue('unitPrice', formatDecimalInput(entry.unitPrice, unitPriceOptions), USER_EDIT);
    setValue('isTaxable', entry.isTaxable, USER_EDIT);
  }

  return (
    <>
      <FormTextField
        control={control}
        name="description"
        label={t('pricing.items.description')}
        minLineCount={1}
        autoFocus={isNew}
        autoCapitalize="sentences"
        onChangeText={() => setIsSuggesting(true)}
      />
      {isSuggesting && (
        <PriceSuggestions query={description} currency={currency} onSelect={applySuggestion} />
      )}
      <Columns>
        <FormDecimalField
          control={control}
          name="quantity"
          fieldType="quantity"
          label={t('pricing.items.quantity')}
          onFocus={() => setIsSuggesting(false)}
        />
        <FormDecimalField
          control={control}
          name="unitPrice"
          fieldType="unitPrice"
          label={t('pricing.items.unitPrice')}
          unit={getCurrencySymbol(currency)}
          autoFocus={!isNew && unitPriceText === ''}
          isLastField
          onFocus={() => setIsSuggesting(false)}
        />
      </Columns>
      <SelectField
        label={t('pricing.items.kind')}
        options={lineItemKindSchema.options.map((value) => ({
          value,
          label: t(`common.lineItemKinds.${value}`),
        }))}
        value={kind}
        onChange={(value) => setValue('kind', value, USER_EDIT)}
      />
      <SwitchRow
        label={t('pricing.items.taxable')}
        isChecked={isTaxable}
        onChange={(value) => setValue('isTaxable', value, USER_EDIT)}
      />
      <Card isTinted>
        <AmountRow
          variant="strong"
          label={t('pricing.items.lineTotal')}
          amount={lineTotal ? formatMoney(lineTotal, currency) : '—'}
        />
      </Card>
    </>
  );
}
