import Big from 'big.js';
import * as fc from 'fast-check';

import { lineItemKindSchema } from '~/types/lineItem';

/** Mixes everyday magnitudes with values up to `maxValue`. */
function createDecimalArbitrary(fractionDigitCount: number, maxValue: number, minUnits = 0) {
  const scale = 10 ** fractionDigitCount;
  return fc
    .oneof(
      fc.integer({ min: 1, max: 4_000 }).map((count) => (count * scale) / 100),
      fc.bigInt({ min: BigInt(minUnits), max: BigInt(maxValue * scale) }).map(Number)
    )
    .map((units) => new Big(units).div(scale).toFixed());
}

const percentArbitrary = createDecimalArbitrary(4, 100);

export const amountArbitrary = createDecimalArbitrary(2, 100_000, 1);

export const lineItemArbitrary = fc.record({
  kind: fc.constantFrom(...lineItemKindSchema.options),
  description: fc.constantFrom('Heating element', 'Copper pipe', 'Replace and test'),
  quantity: createDecimalArbitrary(3, 99_999, 1),
  unitPrice: createDecimalArbitrary(4, 9_999_999),
  isTaxable: fc.boolean(),
});

export const pricingTermsArbitrary = fc.oneof(
  fc.record({
    discountType: fc.constant('percent' as const),
    discountValue: percentArbitrary,
    taxRatePct: percentArbitrary,
  }),
  fc.record({
    discountType: fc.constant('fixed' as const),
    discountValue: amountArbitrary,
    taxRatePct: percentArbitrary,
  })
);
