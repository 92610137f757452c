import Big from 'big.js';

import { isPositive } from './money';

export type DecimalFieldType = 'quantity' | 'unitPrice' | 'amount' | 'percent';
export type DecimalSeparator = '.' | ',';
export type DecimalInputOptions = {
  fieldType: DecimalFieldType;
  /** The decimal separator of the device's region. Both separators are accepted. */
  decimalSeparator: DecimalSeparator;
};

export type DecimalErrorCode =
  | 'empty'
  | 'notANumber'
  | 'negative'
  | 'invalidGrouping'
  | 'ambiguous'
  | 'tooManyFractionDigits'
  | 'zero'
  | 'tooLarge';

export type DecimalInputResult =
  { ok: true; value: string } | { ok: false; errorCode: DecimalErrorCode };

export const DECIMAL_LIMITS = {
  quantity: { maxFractionDigits: 3, maxValue: '99999' },
  unitPrice: { maxFractionDigits: 4, maxValue: '9999999' },
  percent: { maxFractionDigits: 4, maxValue: '100' },
  // Above the largest total that the other limits allow, so that any job can be paid in full.
  amount: { maxFractionDigits: 2, maxValue: '999999999999999' },
} satisfies Record<DecimalFieldType, { maxFractionDigits: number; maxValue: string }>;

// The cent sign is not ignored: "50¢" must not be read as 50.00.
const CURRENCY_PREFIX = /^(?:[A-Z]{0,3}(?!¢)\p{Sc}|[A-Z]{3}|(?:S\/|B\/|Bs|Gs|Q|L)\.?)/u;
const CURRENCY_SUFFIX = /(?:[A-Z]{2})?(?!¢)\p{Sc}$/u;
const NEGATIVE_NUMBER = /^[-−–].*\d|\d.*[-−–]$|^\(.*\d.*\)$/;
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}[.,]\d{3}$/;
const INTEGER_PART = /^(?:\d*|[1-9]\d{0,2}([., ])\d{3}(?:\1\d{3})*)$/;

function isMoneyField(fieldType: DecimalFieldType): boolean {
  return fieldType === 'unitPrice' || fieldType === 'amount';
}

function removeUnitSymbol(text: string, fieldType: DecimalFieldType): string {
  if (fieldType === 'percent') return text.replace(/^%|%$/, '');
  if (fieldType === 'quantity') return text;
  return text.replace(CURRENCY_PREFIX, '').replace(CURRENCY_SUFFIX, '');
}

/** Returns the index at which the integer part ends, or null if the text has two readings. */
function findIntegerEnd(text: string, options: DecimalInputOptions): number | null {
  const lastIndex = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  const separator = text[lastIndex];
  if (!separator || text.indexOf(separator) !== lastIndex) return text.length;

  const isDecimal =
    !AMBIGUOUS_NUMBER.test(text) ||
    separator === options.decimalSeparator ||
    options.fieldType === 'percent';
  if (isDecimal) return lastIndex;
  return isMoneyField(options.fieldType) ? text.length : null;
}

function createError(errorCode: DecimalErrorCode): DecimalInputResult {
  return { ok: false, errorCode };
}

/** Reads a typed number as a decimal string. It is never rounded, clamped or read as zero. */
export function parseDecimalInput(text: string, options: DecimalInputOptions): DecimalInputResult {
  const { fieldType } = options;
  const trimmedText = text.replace(/\s/g, ' ').trim();
  if (trimmedText === '') return createError('empty');

  const numberText = removeUnitSymbol(trimmedText, fieldType).trim();
  if (NEGATIVE_NUMBER.test(numberText)) return createError('negative');
  if (/[^\d., ]/.test(numberText) || !/\d/.test(numberText)) return createError('notANumber');

  const integerEnd = findIntegerEnd(numberText, options);
  if (integerEnd === null) return createError('ambiguous');
  const integerPart = numberText.slice(0, integerEnd);
  const fractionDigits = numberText.slice(integerEnd + 1);
  if (!INTEGER_PART.test(integerPart) || fractionDigits.includes(' ')) {
    return createError('invalidGrouping');
  }

  const { maxFractionDigits, maxValue } = DECIMAL_LIMITS[fieldType];
  if (fractionDigits.length > maxFractionDigits) return createError('tooManyFractionDigits');

  const integerDigits = integerPart.replace(/\D/g, '').replace(/^0+/, '') || '0';
  const value = fractionDigits ? `${integerDigits}.${fractionDigits}` : integerDigits;
  if (new Big(value).gt(maxValue)) return createError('tooLarge');
  if (fieldType === 'quantity' && !isPositive(value)) return createError('zero');
  return { ok: true, value };
}

/** Writes a decimal string for editing, without grouping, so that it parses back unchanged. */
export function formatDecimalInput(
  value: string,
  { fieldType, decimalSeparator }: DecimalInputOptions
): string {
  const [integerDigits = '0', fractionDigits = ''] = value.split('.');
  const fraction = fractionDigits.replace(/0+$/, '').padEnd(isMoneyField(fieldType) ? 2 : 0, '0');
  return fraction ? `${integerDigits}${decimalSeparator}${fraction}` : integerDigits;
}
