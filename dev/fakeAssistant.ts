import type { AssistantClient, AssistantMode } from '~/services/assistant/assistantClient';
import { AssistantError } from '~/services/assistant/assistantError';
import type { Language } from '~/types/preferences';

export type FakeAssistantBehavior = 'succeed' | 'delay' | 'fail' | 'refuse';

export const FAKE_DELAY_MS = 15_000;

export const CANNED_RESULTS: Record<Language, string> = {
  en: 'Replaced the leaking 40 gal water heater with a Rheem XG40T06EC36U1 and two new 3/4" flex lines.\n\nThe total is $1,285.00, including labor. A deposit of $500 was received.',
  es: 'Se reemplazó el calentador de 40 gal, que tenía una fuga, por un Rheem XG40T06EC36U1 con dos mangueras nuevas de 3/4".\n\nEl total es de $1,285.00, con mano de obra. Se recibió un anticipo de $500.',
};

export type FakeAssistant = AssistantClient & {
  behavior: FakeAssistantBehavior;
  healthCheckCount: number;
  requests: { mode: AssistantMode; text: string; language: Language; signal?: AbortSignal }[];
};

function waitForDelay(signal?: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, FAKE_DELAY_MS);
    signal?.addEventListener('abort', () => {
      clearTimeout(timer);
      reject(new Error('The request was cancelled'));
    });
  });
}

/** Returns a canned result and records its calls. The browser preview and Jest both use it. */
export function createFakeAssistant(behavior: FakeAssistantBehavior = 'succeed'): FakeAssistant {
  const assistant: FakeAssistant = {
    serverHost: 'assistant.example.com',
    behavior,
    healthCheckCount: 0,
    requests: [],

    async checkHealth() {
      assistant.healthCheckCount += 1;
    },

    async run(mode, text, language, signal) {
      assistant.requests.push({ mode, text, language, signal });
      if (assistant.behavior === 'fail') throw new AssistantError('timeout', 'Simulated timeout');
      if (assistant.behavior === 'refuse') throw new AssistantError('refused', 'Simulated refusal');
      if (assistant.behavior === 'delay') await waitForDelay(signal);
      return { text: CANNED_RESULTS[language] };
    },
  };
  return assistant;
}
