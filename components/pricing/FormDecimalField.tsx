import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Platform } from 'react-native';

import { AppText } from '~/components/common/AppText';
import { FormTextField } from '~/components/common/FormTextField';
import type { TextFieldProps } from '~/components/common/TextField';
import { INPUT_PRESETS } from '~/components/common/inputPresets';
import {
  type DecimalFieldType,
  formatDecimalInput,
  parseDecimalInput,
} from '~/domain/decimalInput';
import { type FormFieldProps, useFormField } from '~/hooks/useFormField';
import { useLocalizer } from '~/hooks/useLocalizer';

type Props<Values extends FieldValues, Output> = FormFieldProps<Values, Output> &
  Omit<TextFieldProps, 'value' | 'error' | 'ref'> & {
    fieldType: DecimalFieldType;
    /** A currency symbol or `%`, shown inside the field. */
    unit?: string;
    isLastField?: boolean;
  };

/** Holds text for `createDecimalSchema`, and shows the value as it was read after editing. */
export function FormDecimalField<Values extends FieldValues, Output>({
  fieldType,
  unit,
  onBlur,
  ...fieldProps
}: Props<Values, Output>): ReactNode {
  const { decimalSeparator } = useLocalizer();
  const { field } = useFormField(fieldProps);

  function showParsedValue(): void {
    const options = { fieldType, decimalSeparator };
    const result = parseDecimalInput(field.value, options);
    const text = result.ok ? formatDecimalInput(result.value, options) : field.value;
    if (text !== field.value) field.onChange(text);
  }

  return (
    <FormTextField
      {...INPUT_PRESETS.decimal}
      // Android selects the text again at its next layout, so a digit could replace the one before.
      selectTextOnFocus={Platform.OS === 'ios'}
      trailing={
        unit ? (
          <AppText color="textMuted" className="pr-3" aria-hidden>
            {unit}
          </AppText>
        ) : undefined
      }
      {...fieldProps}
      onBlur={(event) => {
        showParsedValue();
        onBlur?.(event);
      }}
    />
  );
}
