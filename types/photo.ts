import { z } from 'zod';

import { idSchema, relativePathSchema, timestampSchema } from './scalars';

export const photoStageSchema = z.enum(['none', 'before', 'after']);

export const photoSchema = z.object({
  id: idSchema,
  jobId: idSchema,
  filePath: relativePathSchema,
  thumbnailPath: relativePathSchema,
  width: z.int().positive(),
  height: z.int().positive(),
  includeInReport: z.boolean(),
  caption: z.string(),
  stage: photoStageSchema,
  takenAt: timestampSchema,
});
export type Photo = z.infer<typeof photoSchema>;
