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

/** A recording that is not in its job yet. Its file is where the recorder wrote it. */
export const unsavedRecordingSchema = audioClipSchema.omit({ filePath: true }).extend({
  /** Relative to the document directory. */
  path: relativePathSchema,
  /** Null until the recorder has stopped. */
  durationSec: audioClipSchema.shape.durationSec.nullable(),
});
export type UnsavedRecording = z.infer<typeof unsavedRecordingSchema>;
export type StoppedRecording = UnsavedRecording & { durationSec: number };
