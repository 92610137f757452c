import { getDevSettings } from '~/dev/devSettings';
import { createFakeAssistant } from '~/dev/fakeAssistant';
import type { AssistantClient } from '~/services/assistant/assistantClient';
import { createHttpAssistantClient } from '~/services/assistant/httpAssistantClient';

// The address skips the HTTPS rule, because Playwright's production export calls loopback.
function selectClient(): AssistantClient {
  const { assistantMode, apiUrl } = getDevSettings();
  return assistantMode === 'server'
    ? createHttpAssistantClient(apiUrl ?? process.env.EXPO_PUBLIC_API_URL ?? null)
    : createFakeAssistant(assistantMode);
}

/** The real client or the fake one, as the dev panel says at the time of each call. */
export const browserAssistant: AssistantClient = {
  get serverHost() {
    return selectClient().serverHost;
  },
  checkHealth: (...args) => selectClient().checkHealth(...args),
  run: (...args) => selectClient().run(...args),
};
