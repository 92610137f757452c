import { getPhoneDigits, isValidEmail, isValidPhone } from './contactValidation';

import type { CustomerFields } from '~/types/customer';

export const CONTACT_METHODS = ['call', 'text', 'email'] as const;
export type ContactMethod = (typeof CONTACT_METHODS)[number];

const EXTENSION = /(?:ext|x|#)\D*(\d{1,6})\s*$/i;

function createPhoneUrl(method: 'call' | 'text', phone: string): string {
  const extension = EXTENSION.exec(phone)?.[1];
  const prefix = /^\D*\+/.test(phone) ? '+' : '';
  const number = prefix + getPhoneDigits(phone.replace(EXTENSION, ''));
  if (method === 'text') return `sms:${number}`;
  // A comma makes the dialer pause before it sends the extension.
  return extension ? `tel:${number},${extension}` : `tel:${number}`;
}

/** Returns null if the field that `method` needs is empty or invalid. */
export function createContactUrl(
  method: ContactMethod,
  { phone, email }: Pick<CustomerFields, 'phone' | 'email'>
): string | null {
  if (method !== 'email') return isValidPhone(phone) ? createPhoneUrl(method, phone) : null;
  if (!isValidEmail(email)) return null;
  return `mailto:${email.trim().split('@').map(encodeURIComponent).join('@')}`;
}
