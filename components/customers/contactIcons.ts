import type { IconName } from '~/components/common/Icon';
import type { ContactMethod } from '~/domain/contactUrls';

export const CONTACT_ICONS: Record<ContactMethod, IconName> = {
  call: 'phone-outline',
  text: 'message-outline',
  email: 'email-outline',
};
