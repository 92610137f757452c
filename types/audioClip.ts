import { z } from 'zod';

import { idSchema, relativePathSchema, timestampSchema } from './scalars';

export const audioClipSchema = z.object({
  id: idSchema,
  jobId: idSchema,
  filePath: relativePathSchema,
  durationSec: z.int().nonnegative(),
  recordedAt: timestampSchema,
});
export type AudioClip = z.infer<typeof audioClipSchema>;
