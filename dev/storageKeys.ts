/** In localStorage. */
export const DEV_SETTINGS_STORAGE_KEY = 'dev.settings';

/** In sessionStorage: a `Seed` that replaces all data at the next start. */
export const PENDING_SEED_STORAGE_KEY = 'dev.pendingSeed';
