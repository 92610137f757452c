import Big from 'big.js';
import { z } from 'zod';

import { getAddressLines } from './address';
import { hashContent } from './contentHash';
import { requiredLineSchema } from './fieldSchemas';

import type { JobDetails } from '~/types/jobDetails';
import type { Signature, SignatureKind } from '~/types/signature';
import { encodeMessage } from '~/utils/validationMessage';

export const signatureInputSchema = z.object({
  signerName: requiredLineSchema,
  pngBase64: z.string().min(1, encodeMessage('signature.errors.empty')),
});
export type SignatureInput = z.infer<typeof signatureInputSchema>;

export type SignatureState =
  { status: 'unsigned' } | { status: 'valid' | 'outdated'; signature: Signature };

function removeTrailingZeros(value: string): string {
  return new Big(value).toFixed();
}

/**
 * Hashes what a signature agrees to. Stored signatures are compared with the result, so its input
 * must never change shape. The order of the lines and trailing zeros are not part of the agreement.
 */
export function hashSignedContent({
  job,
  lineItems,
}: Pick<JobDetails, 'job' | 'lineItems'>): string {
  const discountValue = job.discountType === 'none' ? '0' : removeTrailingZeros(job.discountValue);
  const lines = lineItems.map((item) =>
    JSON.stringify([
      item.kind,
      item.description,
      removeTrailingZeros(item.quantity),
      removeTrailingZeros(item.unitPrice),
      item.isTaxable,
    ])
  );
  return hashContent([
    job.customerSnapshot.name.trim(),
    getAddressLines(job.customerSnapshot),
    job.workDetails.trim(),
    lines.sort(),
    discountValue === '0' ? null : [job.discountType, discountValue],
    removeTrailingZeros(job.taxRatePct),
    removeTrailingZeros(job.depositAmount),
  ]);
}

export function getSignatureState(details: JobDetails, kind: SignatureKind): SignatureState {
  const signature = details.signatures.find((candidate) => candidate.kind === kind);
  if (!signature) return { status: 'unsigned' };
  const isValid = signature.signedContentHash === hashSignedContent(details);
  return { status: isValid ? 'valid' : 'outdated', signature };
}
