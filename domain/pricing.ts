import Big from 'big.js';

import { isPositive, roundAmount, subtractAmounts, sumAmounts, ZERO_AMOUNT } from './money';

import type { DiscountType } from '~/types/job';
import type { JobDetails } from '~/types/jobDetails';
import type { LineItemFields } from '~/types/lineItem';

export type PaymentStatus = 'unpaid' | 'partial' | 'paid';

export type PricingInput = {
  lineItems: Pick<LineItemFields, 'quantity' | 'unitPrice' | 'isTaxable'>[];
  discountType: DiscountType;
  discountValue: string;
  taxRatePct: string;
  amountPaid: string;
};

/** Every amount has two fraction digits. */
export type Totals = {
  lineTotals: string[];
  subtotal: string;
  discount: string;
  taxable: string;
  tax: string;
  total: string;
  amountDue: string;
  credit: string;
  paymentStatus: PaymentStatus;
};

export type JobTotals = Totals & { amountPaid: string };

export function calculateLineTotal(item: Pick<LineItemFields, 'quantity' | 'unitPrice'>): string {
  return roundAmount(new Big(item.quantity).times(item.unitPrice));
}

function calculatePercentage(amount: string, percent: string): string {
  return roundAmount(new Big(amount).times(percent).times('0.01'));
}

function calculateDiscount(subtotal: string, type: DiscountType, value: string): string {
  switch (type) {
    case 'none':
      return ZERO_AMOUNT;
    case 'percent':
      return calculatePercentage(subtotal, value);
    case 'fixed':
      return new Big(value).gt(subtotal) ? subtotal : roundAmount(value);
  }
}

/** The taxable lines bear the discount in proportion to their share of the subtotal. */
function calculateTaxable(taxableSubtotal: string, subtotal: string, discount: string): string {
  if (!isPositive(subtotal)) return ZERO_AMOUNT;
  const discountShare = new Big(discount).times(taxableSubtotal).div(subtotal);
  return roundAmount(new Big(taxableSubtotal).minus(discountShare));
}

/** A zero total counts as paid once there are line items: the job is fully discounted or free. */
export function getPaymentStatus(
  total: string,
  amountPaid: string,
  lineItemCount: number
): PaymentStatus {
  if (isPositive(amountPaid)) return new Big(amountPaid).gte(total) ? 'paid' : 'partial';
  return lineItemCount > 0 && !isPositive(total) ? 'paid' : 'unpaid';
}

export function calculateTotals(input: PricingInput): Totals {
  const { lineItems, discountType, discountValue, taxRatePct, amountPaid } = input;
  const lineTotals = lineItems.map(calculateLineTotal);
  const subtotal = sumAmounts(lineTotals);
  const untaxedSubtotal = sumAmounts(lineTotals.filter((_, index) => !lineItems[index]?.isTaxable));
  const discount = calculateDiscount(subtotal, discountType, discountValue);
  const taxable = calculateTaxable(subtractAmounts(subtotal, untaxedSubtotal), subtotal, discount);
  const tax = calculatePercentage(taxable, taxRatePct);
  const total = sumAmounts([subtractAmounts(subtotal, discount), tax]);
  return {
    lineTotals,
    subtotal,
    discount,
    taxable,
    tax,
    total,
    amountDue: subtractAmounts(total, amountPaid),
    credit: subtractAmounts(amountPaid, total),
    paymentStatus: getPaymentStatus(total, amountPaid, lineItems.length),
  };
}

/** Reads the line items and payments themselves, never the job's stored summary. */
export function calculateJobTotals({
  job,
  lineItems,
  payments,
}: Pick<JobDetails, 'job' | 'lineItems' | 'payments'>): JobTotals {
  const { discountType, discountValue, taxRatePct } = job;
  const amountPaid = sumAmounts(payments.map((payment) => payment.amount));
  const totals = calculateTotals({
    lineItems,
    discountType,
    discountValue,
    taxRatePct,
    amountPaid,
  });
  return { ...totals, amountPaid };
}

/**
 * Returns the credit left by raising a payment from `oldAmount` (zero for a new payment) to
 * `newAmount`. A payment that is not raised overpays nothing new, so that returns zero.
 */
export function calculateNewCredit(
  total: string,
  amountPaid: string,
  oldAmount: string,
  newAmount: string
): string {
  const increase = subtractAmounts(newAmount, oldAmount);
  return isPositive(increase)
    ? subtractAmounts(sumAmounts([amountPaid, increase]), total)
    : ZERO_AMOUNT;
}
