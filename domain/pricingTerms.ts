import { z } from 'zod';

import { type DecimalFieldType, type DecimalSeparator, formatDecimalInput } from './decimalInput';
import { isPositive } from './money';
import { createDecimalSchema } from './pricingSchemas';

import type { DiscountType, Job } from '~/types/job';

/** The job's own inputs to its totals and its estimate. */
export type PricingTerms = Pick<
  Job,
  'discountType' | 'discountValue' | 'taxRatePct' | 'depositAmount'
>;

type PartialTermsSchema<Name extends keyof PricingTerms> = z.ZodType<
  Pick<PricingTerms, Name>,
  Pick<PricingTerms, Name>
>;

const NO_DISCOUNT = { discountType: 'none', discountValue: '0' } as const;

export function getDiscountFieldType(discountType: DiscountType): DecimalFieldType {
  return discountType === 'fixed' ? 'amount' : 'percent';
}

function createTermSchemas(decimalSeparator: DecimalSeparator): {
  discount: PartialTermsSchema<'discountType' | 'discountValue'>;
  taxRate: PartialTermsSchema<'taxRatePct'>;
  deposit: PartialTermsSchema<'depositAmount'>;
} {
  const options = { decimalSeparator, isOptional: true };
  const percentSchema = createDecimalSchema({ ...options, fieldType: 'percent' });
  const amountSchema = createDecimalSchema({ ...options, fieldType: 'amount' });
  return {
    discount: z
      .discriminatedUnion('discountType', [
        z.object({ discountType: z.literal('fixed'), discountValue: amountSchema }),
        z.object({ discountType: z.enum(['none', 'percent']), discountValue: percentSchema }),
      ])
      .transform((discount) => (isPositive(discount.discountValue) ? discount : NO_DISCOUNT)),
    taxRate: z.object({ taxRatePct: percentSchema }),
    deposit: z.object({ depositAmount: amountSchema }),
  };
}

const TERM_SCHEMAS = { '.': createTermSchemas('.'), ',': createTermSchemas(',') };

export function createPricingTermsSchema(
  decimalSeparator: DecimalSeparator
): z.ZodType<PricingTerms, PricingTerms> {
  const { discount, taxRate, deposit } = TERM_SCHEMAS[decimalSeparator];
  return discount.and(taxRate).and(deposit);
}

/** Omits each term whose text is invalid, so that one typo does not hold back the others. */
export function parseValidTerms(
  typedTerms: PricingTerms,
  decimalSeparator: DecimalSeparator
): Partial<PricingTerms> {
  const { discount, taxRate, deposit } = TERM_SCHEMAS[decimalSeparator];
  return {
    ...discount.safeParse(typedTerms).data,
    ...taxRate.safeParse(typedTerms).data,
    ...deposit.safeParse(typedTerms).data,
  };
}

/** Returns the text of each field; a term that is zero has an empty field. */
export function formatTermsInput(
  terms: PricingTerms,
  decimalSeparator: DecimalSeparator
): PricingTerms {
  const formatValue = (value: string, fieldType: DecimalFieldType): string =>
    isPositive(value) ? formatDecimalInput(value, { fieldType, decimalSeparator }) : '';
  return {
    discountType: terms.discountType === 'fixed' ? 'fixed' : 'percent',
    discountValue: formatValue(terms.discountValue, getDiscountFieldType(terms.discountType)),
    taxRatePct: formatValue(terms.taxRatePct, 'percent'),
    depositAmount: formatValue(terms.depositAmount, 'amount'),
  };
}
