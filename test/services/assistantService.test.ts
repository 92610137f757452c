import {
  type AssistantRequest,
  getResultKind,
  MAX_ASSISTANT_TEXT_LENGTH,
} from '~/domain/assistantRequest';
import { components } from '~/server/openapi.json';
import { checkAssistant, runAssistant } from '~/services/assistantService';
import { savePreferences } from '~/services/preferenceService';
import { createFakeServices } from '~/test/fakes/fakeServices';

const REQUEST: AssistantRequest = { mode: 'report', text: 'cambie el boiler', language: 'en' };

async function createEnabledServices() {
  const services = createFakeServices();
  await savePreferences(services.keyValueStorage, { assistantEnabled: true });
  return services;
}

test('sends no text while the assistant is off', async () => {
  const services = createFakeServices();

  await expect(runAssistant(services, REQUEST)).rejects.toMatchObject({ reason: 'disabled' });
  expect(services.assistant.requests).toEqual([]);
});

test('makes no health check while the assistant is off', async () => {
  const services = createFakeServices();

  await expect(checkAssistant(services)).rejects.toMatchObject({ reason: 'disabled' });
  expect(services.assistant.healthCheckCount).toBe(0);
});

test('sends no text while offline', async () => {
  const services = await createEnabledServices();
  services.network.setOffline(true);

  await expect(runAssistant(services, REQUEST)).rejects.toMatchObject({ reason: 'offline' });
  expect(services.assistant.requests).toEqual([]);
});

test.each([
  ['blank', ' \n', 'assistant.request.textRequired'],
  ['over the limit', 'x'.repeat(10_001), 'assistant.request.textTooLong'],
])('rejects a text that is %s before sending it', async (_, text, translationKey) => {
  const services = await createEnabledServices();

  await expect(runAssistant(services, { ...REQUEST, text })).rejects.toMatchObject({
    translationKey,
  });
  expect(services.assistant.requests).toEqual([]);
});

test("the text limit is the server's", () => {
  const { maxLength } = components.schemas.AssistantRequest.properties.text;

  expect(MAX_ASSISTANT_TEXT_LENGTH).toBe(maxLength);
});

test.each([
  ['report', 'message', 'report'],
  ['message', 'report', 'message'],
  ['translate', 'report', 'translation'],
  ['improve', 'message', 'message'],
  ['improve', undefined, 'report'],
] as const)('mode %s on a source of kind %s gives a %s', (mode, sourceKind, expectedKind) => {
  expect(getResultKind(mode, sourceKind)).toBe(expectedKind);
});
