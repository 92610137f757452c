import { z } from 'zod';

import { decimalSchema, timestampSchema } from './scalars';

export const languageSchema = z.enum(['en', 'es']);
export type Language = z.infer<typeof languageSchema>;

export const themeModeSchema = z.enum(['system', 'light', 'dark']);

export const preferencesSchema = z.object({
  /** Null follows the device's language. */
  language: languageSchema.nullable().catch(null),
  themeMode: themeModeSchema.catch('system'),
  assistantEnabled: z.boolean().catch(false),
  lastTaxRatePct: decimalSchema.nullable().catch(null),
  lastBackupAt: timestampSchema.nullable().catch(null),
  backupReminderDismissedAt: timestampSchema.nullable().catch(null),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = preferencesSchema.parse({});
