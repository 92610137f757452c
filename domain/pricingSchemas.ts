// Forms pass the region's decimal separator. Services receive decimal strings and pass ".".
import { z } from 'zod';

import {
  DECIMAL_LIMITS,
  type DecimalErrorCode,
  type DecimalInputOptions,
  type DecimalSeparator,
  formatDecimalInput,
  parseDecimalInput,
} from './decimalInput';
import { descriptionSchema, lineSchema, REQUIRED_MESSAGE } from './fieldSchemas';
import { isPositive } from './money';

import { type JobPayment, paymentMethodSchema } from '~/types/jobPayment';
import { type LineItemFields, lineItemKindSchema } from '~/types/lineItem';
import { calendarDateSchema } from '~/types/scalars';
import { encodeMessage } from '~/utils/validationMessage';

export type PaymentFields = Omit<JobPayment, 'id' | 'jobId'>;

function getErrorMessage(
  errorCode: DecimalErrorCode,
  text: string,
  options: DecimalInputOptions
): string {
  const { maxFractionDigits, maxValue } = DECIMAL_LIMITS[options.fieldType];
  switch (errorCode) {
    case 'empty':
      return REQUIRED_MESSAGE;
    case 'ambiguous':
      return encodeMessage('pricing.errors.ambiguous', {
        integer: text.replace(/\D/g, ''),
        decimal: formatDecimalInput(text.trim().replace(',', '.'), options),
        separator: options.decimalSeparator,
      });
    case 'tooManyFractionDigits':
      return encodeMessage('pricing.errors.tooManyFractionDigits', { limit: maxFractionDigits });
    case 'tooLarge':
      return encodeMessage('pricing.errors.tooLarge', { limit: maxValue });
    default:
      return encodeMessage(`pricing.errors.${errorCode}`);
  }
}

/** Typed text in, a decimal string out. An optional field that is left empty gives "0". */
export function createDecimalSchema(
  options: DecimalInputOptions & { isOptional?: boolean }
): z.ZodType<string, string> {
  return z.string().transform((text, context) => {
    const result = parseDecimalInput(text, options);
    if (result.ok) return result.value;
    if (result.errorCode === 'empty' && options.isOptional) return '0';
    context.addIssue(getErrorMessage(result.errorCode, text, options));
    return z.NEVER;
  });
}

export function createLineItemSchema(
  decimalSeparator: DecimalSeparator,
  { isPriceOptional = false } = {}
): z.ZodType<LineItemFields, LineItemFields> {
  return z.object({
    kind: lineItemKindSchema,
    description: descriptionSchema.min(1, REQUIRED_MESSAGE),
    quantity: createDecimalSchema({ fieldType: 'quantity', decimalSeparator }),
    unitPrice: createDecimalSchema({
      fieldType: 'unitPrice',
      decimalSeparator,
      isOptional: isPriceOptional,
    }),
    isTaxable: z.boolean(),
  });
}

export function createPaymentSchema(
  decimalSeparator: DecimalSeparator
): z.ZodType<PaymentFields, PaymentFields> {
  return z.object({
    amount: createDecimalSchema({ fieldType: 'amount', decimalSeparator }).pipe(
      z.string().refine(isPositive, encodeMessage('pricing.errors.zero'))
    ),
    method: paymentMethodSchema,
    paidOn: calendarDateSchema,
    note: lineSchema,
  });
}
