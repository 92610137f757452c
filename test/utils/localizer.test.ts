/** @jest-environment ./test/support/timeZoneEnvironment.js */
import * as fc from 'fast-check';

import { en } from '~/locales/en';
import { es } from '~/locales/es';
import { createLocalizer } from '~/utils/localizer';

describe('numbers', () => {
  test.each([
    ['es-MX', 'MXN', '$1,234.50'],
    ['es-ES', 'EUR', '1234,50\u00a0€'],
  ])('follow the region %s, whatever the language', (regionTag, currency, expected) => {
    expect(createLocalizer('en', regionTag).formatMoney('1234.50', currency)).toBe(expected);
  });

  test('keep the fraction digits of a unit price', () => {
    expect(createLocalizer('en', 'en-US').formatMoney('0.1250', 'USD')).toBe('$0.125');
  });

  test('keep every digit of any possible total', () => {
    const { formatMoney } = createLocalizer('es', 'es-ES');
    fc.assert(
      fc.property(fc.bigInt({ min: 100n, max: 10n ** 17n }), (cents) => {
        const amount = String(cents).replace(/\d\d$/, '.$&');
        expect(formatMoney(amount, 'EUR').replace(/\D/g, '')).toBe(String(cents));
      })
    );
  });
});

describe('dates', () => {
  test('local-date: an evening in Los Angeles shows its local day, with a Spanish month', () => {
    setTimeZone('America/Los_Angeles');

    expect(createLocalizer('es', 'en-US').formatLongDate('2027-01-01T03:30:00Z')).toBe(
      '31 de diciembre de 2026'
    );
  });

  test.each(['America/Los_Angeles', 'Europe/Madrid', 'Pacific/Auckland'])(
    'a calendar date does not shift in %s',
    (timeZone) => {
      const { formatDate } = createLocalizer('en', 'en-US');
      setTimeZone(timeZone);

      expect(formatDate('2027-03-14')).toBe('Mar 14, 2027');
    }
  );
});

test('every Spanish text has the placeholders of its English text', () => {
  const listPlaceholders = (node) =>
    typeof node === 'string'
      ? [...new Set(node.match(/%\{\w+\}/g))].sort()
      : Object.fromEntries(
          Object.entries(node).map(([key, child]) => [key, listPlaceholders(child)])
        );

  expect(listPlaceholders(es)).toEqual(listPlaceholders(en));
});
