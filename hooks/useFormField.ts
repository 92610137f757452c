import {
  type Control,
  type ControllerRenderProps,
  type FieldPath,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { useLocalizer } from './useLocalizer';

import { decodeMessage } from '~/utils/validationMessage';

export type FormFieldProps<Values extends FieldValues, Output = Values> = {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

/** Connects a control to a form, and translates the field's validation message. */
export function useFormField<Values extends FieldValues, Output>({
  control,
  name,
}: FormFieldProps<Values, Output>): {
  field: ControllerRenderProps<Values>;
  error: string | undefined;
} {
  const { t } = useLocalizer();
  const { field, fieldState } = useController({ control, name });
  const message = fieldState.error?.message;
  if (!message) return { field, error: undefined };
  const { key, params } = decodeMessage(message);
  return { field, error: t(key, params) };
}
