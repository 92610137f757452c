import { z } from 'zod';

/**
 * Returns null for an address that is missing, malformed or not HTTPS when it has to be. The
 * assistant then reports that it is not set up, and the rest of the app works.
 */
export function parseApiUrl(
  value: string | undefined,
  { isHttpAllowed }: { isHttpAllowed: boolean }
): string | null {
  const urlSchema = z.url({ protocol: isHttpAllowed ? /^https?$/ : /^https$/ });
  return urlSchema.safeParse(value).data ?? null;
}

export function getApiUrl(): string | null {
  return parseApiUrl(process.env.EXPO_PUBLIC_API_URL, { isHttpAllowed: __DEV__ });
}
