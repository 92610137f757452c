import { z } from 'zod';

import { idSchema, relativePathSchema, timestampSchema } from './scalars';

export const signatureKindSchema = z.enum(['estimate', 'completion']);
export type SignatureKind = z.infer<typeof signatureKindSchema>;

export const signatureSchema = z.object({
  id: idSchema,
  jobId: idSchema,
  kind: signatureKindSchema,
  signerName: z.string(),
  filePath: relativePathSchema,
  signedAt: timestampSchema,
  signedContentHash: z.string(),
});
export type Signature = z.infer<typeof signatureSchema>;
