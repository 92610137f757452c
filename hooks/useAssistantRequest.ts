import { useEffect, useRef, useState } from 'react';

import { useAction } from './useAction';
import { useServices } from './useServices';

import type { AssistantRequest } from '~/domain/assistantRequest';
import { type AssistantError, toAssistantError } from '~/services/assistant/assistantError';
import { runAssistant } from '~/services/assistantService';

export type AssistantResult = { request: AssistantRequest; text: string };

export type AssistantRequestState = {
  isPending: boolean;
  error: AssistantError | null;
  result: AssistantResult | null;
  send(request: AssistantRequest): Promise<void>;
  cancel(): void;
  clearResult(): void;
};

/** Runs one request at a time, and cancels it on unmount. */
export function useAssistantRequest(): AssistantRequestState {
  const services = useServices();
  const [error, setError] = useState<AssistantError | null>(null);
  const [result, setResult] = useState<AssistantResult | null>(null);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const { run: send, isPending } = useAction(async (request: AssistantRequest) => {
    const controller = new AbortController();
    controllerRef.current = controller;
    setError(null);
    try {
      setResult({ request, text: await runAssistant(services, request, controller.signal) });
    } catch (cause) {
      if (!controller.signal.aborted) setError(toAssistantError(cause));
    }
  });

  return {
    isPending,
    error,
    result,
    send,
    cancel: () => controllerRef.current?.abort(),
    clearResult: () => setResult(null),
  };
}
