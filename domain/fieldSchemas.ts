// The rules for typed text, shared by forms and services. Messages come from encodeMessage.
import { z } from 'zod';

import { isValidEmail, isValidPhone } from './contactValidation';

import { MAX_DESCRIPTION_LENGTH, MAX_LINE_LENGTH, MAX_NOTES_LENGTH } from '~/constants/limits';
import { UserError } from '~/utils/userError';
import { decodeMessage, encodeMessage } from '~/utils/validationMessage';

export const REQUIRED_MESSAGE = encodeMessage('common.errors.required');

function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, encodeMessage('common.errors.tooLong', { limit: maxLength }));
}

export const lineSchema = createTextSchema(MAX_LINE_LENGTH);
export const requiredLineSchema = lineSchema.min(1, REQUIRED_MESSAGE);
export const descriptionSchema = createTextSchema(MAX_DESCRIPTION_LENGTH);
export const longTextSchema = createTextSchema(MAX_NOTES_LENGTH);

export const phoneSchema = lineSchema.refine(
  (text) => text === '' || isValidPhone(text),
  encodeMessage('common.errors.invalidPhone')
);

export const emailSchema = lineSchema.refine(
  (text) => text === '' || isValidEmail(text),
  encodeMessage('common.errors.invalidEmail')
);

/** Only the entered values are checked; which fields are required depends on the caller. */
export const customerInputSchema = z.object({
  name: lineSchema,
  street: lineSchema,
  city: lineSchema,
  region: lineSchema,
  postalCode: lineSchema,
  phone: phoneSchema,
  email: emailSchema,
  taxId: lineSchema,
  billingAddress: lineSchema,
});

/** Parses a service's input with its form's schema, and throws the first issue as a UserError. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [issue] = result.error.issues as [z.core.$ZodIssue];
  const { key, params } = decodeMessage(issue.message);
  throw new UserError(`Invalid input at "${issue.path.join('.')}": ${issue.message}`, key, params);
}
