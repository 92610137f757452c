import type { AppServices } from './appServices';
import { AssistantError } from './assistant/assistantError';
import { loadPreferences } from './preferenceService';

import { type AssistantRequest, assistantRequestSchema } from '~/domain/assistantRequest';
import { parseInput } from '~/domain/fieldSchemas';

type AssistantServices = Pick<AppServices, 'assistant' | 'keyValueStorage' | 'network'>;

/** Runs before every call of the client, so that the app sends nothing while the switch is off. */
async function assertRequestAllowed(services: AssistantServices): Promise<void> {
  const { assistantEnabled } = await loadPreferences(services.keyValueStorage);
  if (!assistantEnabled) throw new AssistantError('disabled', 'assistantEnabled is false');
  if (!(await services.network.isConnected())) {
    throw new AssistantError('offline', 'The device has no network connection');
  }
}

/** Rejects with the reason why the assistant cannot be used now. */
export async function checkAssistant(
  services: AssistantServices,
  signal?: AbortSignal
): Promise<void> {
  await assertRequestAllowed(services);
  await services.assistant.checkHealth(signal);
}

/** Returns the result's text and stores nothing. */
export async function runAssistant(
  services: AssistantServices,
  request: AssistantRequest,
  signal?: AbortSignal
): Promise<string> {
  const { mode, text, language } = parseInput(assistantRequestSchema, request);
  await assertRequestAllowed(services);
  const result = await services.assistant.run(mode, text, language, signal);
  return result.text;
}
