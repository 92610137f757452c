import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { TextField, type TextFieldProps } from './TextField';

import { type FormFieldProps, useFormField } from '~/hooks/useFormField';

const NEXT_KEY_PROPS: TextInputProps = {
  enterKeyHint: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
};

type Props<Values extends FieldValues, Output> = FormFieldProps<Values, Output> &
  Omit<TextFieldProps, 'value' | 'error' | 'ref'> & {
    /** The return key closes the keyboard instead of moving to the next field. */
    isLastField?: boolean;
  };

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  isLastField,
  onChangeText,
  onBlur,
  ...textFieldProps
}: Props<Values, Output>): ReactNode {
  const {
    field: { ref, value, ...handlers },
    error,
  } = useFormField({ control, name });
  const returnKeyProps: TextInputProps = isLastField ? { enterKeyHint: 'done' } : NEXT_KEY_PROPS;
  return (
    <TextField
      {...(!textFieldProps.minLineCount && returnKeyProps)}
      {...textFieldProps}
      ref={ref}
      value={value}
      error={error}
      onChangeText={(text) => {
        handlers.onChange(text);
        onChangeText?.(text);
      }}
      onBlur={(event) => {
        handlers.onBlur();
        onBlur?.(event);
      }}
    />
  );
}
