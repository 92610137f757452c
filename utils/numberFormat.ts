const BYTE_UNITS = ['B', 'kB', 'MB', 'GB', 'TB'];

export type NumberFormatter = {
  decimalSeparator: '.' | ',';
  /** Shows at least two fraction digits, and more if `amount` has them (a unit price). */
  formatMoney(amount: string, currency: string): string;
  /** Shows a quantity or a percentage without trailing zeros. */
  formatDecimal(value: string): string;
  formatCount(count: number): string;
  formatByteCount(byteCount: number): string;
  getCurrencySymbol(currency: string): string;
};

/** Formats decimal strings exactly, in the conventions of `regionTag` (such as `es-MX`). */
export function createNumberFormatter(regionTag: string): NumberFormatter {
  // Hermes on iOS ignores `nu`, and `formatExactly` requires Latin digits.
  const latinTag = `${regionTag}-u-nu-latn`;
  const locale = new Intl.NumberFormat(latinTag).format(0) === '0' ? latinTag : 'en-US';
  const formatCache = new Map<string, Intl.NumberFormat>();

  function getFormat(digitCount: number, currency?: string): Intl.NumberFormat {
    const cacheKey = `${digitCount}:${currency}`;
    const format =
      formatCache.get(cacheKey) ??
      new Intl.NumberFormat(locale, {
        ...(currency && { style: 'currency', currency }),
        minimumFractionDigits: digitCount,
        maximumFractionDigits: digitCount,
      });
    formatCache.set(cacheKey, format);
    return format;
  }

  // A float cannot hold the cents of the largest totals, so Intl formats only the integer part
  // and the fraction digits replace the zeros that it writes.
  function formatExactly(value: string, minDigitCount: number, currency?: string): string {
    const [integerDigits = '0', fractionDigits = ''] = value.split('.');
    const fraction = fractionDigits.replace(/0+$/, '').padEnd(minDigitCount, '0');
    return getFormat(fraction.length, currency)
      .format(Number(integerDigits))
      .replace(new RegExp(`0{${fraction.length}}(?=\\D*$)`), fraction);
  }

  return {
    decimalSeparator: getFormat(1).format(1.5).includes(',') ? ',' : '.',
    formatMoney: (amount, currency) => formatExactly(amount, 2, currency),
    formatDecimal: (value) => formatExactly(value, 0),
    formatCount: (count) => getFormat(0).format(count),
    formatByteCount(byteCount) {
      const unitIndex = Math.floor(Math.log10(Math.max(byteCount, 1)) / 3);
      const scaledCount = byteCount / 1000 ** unitIndex;
      const digitCount = unitIndex > 1 && scaledCount < 100 ? 1 : 0;
      return `${getFormat(digitCount).format(scaledCount)} ${BYTE_UNITS[unitIndex]}`;
    },
    getCurrencySymbol: (currency) => getFormat(0, currency).format(0).replace('0', '').trim(),
  };
}
