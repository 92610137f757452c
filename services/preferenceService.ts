import type { KeyValueStorage } from './device/keyValueStorage';

import { type Preferences, preferencesSchema } from '~/types/preferences';

const PREFERENCE_NAMES = preferencesSchema.keyof().options;

// One key per preference, so that concurrent updates of different preferences cannot conflict.
function getStorageKey(name: string): string {
  return `preferences.${name}`;
}

export async function loadPreferences(storage: KeyValueStorage): Promise<Preferences> {
  const entries = await Promise.all(
    PREFERENCE_NAMES.map(async (name) => {
      const json = await storage.getItem(getStorageKey(name));
      return [name, JSON.parse(json ?? 'null')];
    })
  );
  return preferencesSchema.parse(Object.fromEntries(entries));
}

export async function savePreferences(
  storage: KeyValueStorage,
  changes: Partial<Preferences>
): Promise<void> {
  for (const [name, value] of Object.entries(changes)) {
    await storage.setItem(getStorageKey(name), JSON.stringify(value));
  }
}
