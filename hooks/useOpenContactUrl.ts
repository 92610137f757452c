import { useAction } from './useAction';
import { useServices } from './useServices';

import { UserError } from '~/utils/userError';

/** Opens the phone's dialer, messages or mail app, which sends nothing by itself. */
export function useOpenContactUrl(): (url: string) => Promise<void> {
  const { linking } = useServices();
  return useAction(async (url: string) => {
    try {
      await linking.openUrl(url);
    } catch (error) {
      throw new UserError(`No app opened a contact URL: ${error}`, 'customers.errors.noApp');
    }
  }).run;
}
