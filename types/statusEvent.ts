import { z } from 'zod';

import { jobStatusSchema } from './job';
import { idSchema, timestampSchema } from './scalars';

export const statusEventSchema = z.object({
  id: idSchema,
  jobId: idSchema,
  from: jobStatusSchema.nullable(),
  to: jobStatusSchema,
  at: timestampSchema,
});
export type StatusEvent = z.infer<typeof statusEventSchema>;
