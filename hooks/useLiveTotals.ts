import { useMemo } from 'react';

import { useJobDetails } from './useRecords';

import { calculateTotals, type Totals } from '~/domain/pricing';
import type { PricingTerms } from '~/domain/pricingTerms';

/** Uses the terms on screen. Returns null rather than a stale total while one is invalid. */
export function useLiveTotals(jobId: string, validTerms: Partial<PricingTerms>): Totals | null {
  const { discountType, discountValue, taxRatePct } = validTerms;
  const { lineItems, amountPaid } = useJobDetails(jobId, ({ job, lineItems }) => ({
    lineItems,
    amountPaid: job.amountPaid,
  }));
  return useMemo(
    () =>
      discountType && discountValue && taxRatePct
        ? calculateTotals({ lineItems, discountType, discountValue, taxRatePct, amountPaid })
        : null,
    [lineItems, discountType, discountValue, taxRatePct, amountPaid]
  );
}
