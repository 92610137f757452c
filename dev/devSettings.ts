import { z } from 'zod';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { DEV_SETTINGS_STORAGE_KEY } from './storageKeys';

/** `hang` holds each operation until the mode changes. */
export const faultModeSchema = z.enum(['normal', 'slow', 'hang', 'fail']);

/** `server` uses the real client; every other mode uses the fake assistant. */
export const assistantModeSchema = z.enum(['server', 'succeed', 'delay', 'fail', 'refuse']);

const devSettingsSchema = z.object({
  isCameraDenied: z.boolean().default(false),
  isPhotoLibraryDenied: z.boolean().default(false),
  isMicrophoneDenied: z.boolean().default(false),
  isStorageLow: z.boolean().default(false),
  isOffline: z.boolean().default(false),
  /** As in Expo Go, where the share sheet takes one file at a time. */
  isSingleFileShare: z.boolean().default(false),
  fileReadMode: faultModeSchema.default('normal'),
  fileWriteMode: faultModeSchema.default('normal'),
  printerMode: faultModeSchema.default('normal'),
  assistantMode: assistantModeSchema.default('server'),
  /** Overrides EXPO_PUBLIC_API_URL, so that one export serves any server port. */
  apiUrl: z.string().nullable().default(null),
  isPanelHidden: z.boolean().default(false),
});
export type DevSettings = z.infer<typeof devSettingsSchema>;

export const useDevSettings = create<DevSettings>()(
  persist(() => devSettingsSchema.parse({}), { name: DEV_SETTINGS_STORAGE_KEY })
);

export function getDevSettings(): DevSettings {
  return useDevSettings.getState();
}

export function setDevSettings(changes: Partial<DevSettings>): void {
  useDevSettings.setState(changes);
}
