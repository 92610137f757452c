import Big from 'big.js';

export const ZERO_AMOUNT = '0.00';

/** Rounds half-up to the cent and writes both fraction digits. */
export function roundAmount(value: Big.BigSource): string {
  return new Big(value).toFixed(2, Big.roundHalfUp);
}

export function sumAmounts(amounts: string[]): string {
  return roundAmount(amounts.reduce((sum, amount) => sum.plus(amount), new Big(0)));
}

/** Returns `minuend − subtrahend`, or zero if that is negative. */
export function subtractAmounts(minuend: string, subtrahend: string): string {
  const difference = new Big(minuend).minus(subtrahend);
  return difference.gt(0) ? roundAmount(difference) : ZERO_AMOUNT;
}

/** Stored decimals are never negative, so any non-zero digit makes one positive. */
export function isPositive(value: string): boolean {
  return /[1-9]/.test(value);
}
