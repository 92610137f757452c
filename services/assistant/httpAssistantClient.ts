import { type AxiosRequestConfig, type AxiosResponse, create as createAxios } from 'axios';
import axiosRetry, { isNetworkError, linearDelay } from 'axios-retry';
import { z } from 'zod';

import type { ApiSchemas, AssistantClient } from './assistantClient';
import { AssistantError, type AssistantErrorReason, createRateLimitError } from './assistantError';

const TIMEOUT_MS = 20_000;
const RETRY_COUNT = 2;
const RETRY_DELAY_STEP_MS = 300;

const REASONS_BY_ERROR_CODE: Partial<Record<ApiSchemas['ErrorCode'], AssistantErrorReason>> = {
  text_too_long: 'tooLong',
  not_configured: 'notConfigured',
  unavailable: 'unavailable',
  model_timeout: 'timeout',
  model_refused: 'refused',
  model_truncated: 'tooLong',
};

// A proxy or a Wi-Fi sign-in page can answer in the server's place, so bodies are validated.
const healthResponseSchema: z.ZodType<ApiSchemas['HealthResponse']> = z.object({
  assistant: z.enum(['available', 'not_configured', 'unavailable']),
});
const assistantResponseSchema: z.ZodType<ApiSchemas['AssistantResponse']> = z.object({
  text: z.string().trim().min(1),
});
const retryAfterSecondsSchema = z.coerce.number().positive().catch(60);

function createResponseError({
  status,
  headers,
  data,
}: AxiosResponse<Partial<ApiSchemas['ErrorResponse']> | null>): AssistantError {
  if (status === 429) {
    return createRateLimitError(retryAfterSecondsSchema.parse(headers['retry-after']));
  }
  if (!data?.code) {
    return new AssistantError('unreachable', `Status ${status} with an unexpected body`);
  }
  const reason = REASONS_BY_ERROR_CODE[data.code] ?? 'failed';
  return new AssistantError(reason, `Status ${status} with code ${data.code}`);
}

/** `timeoutMs` covers a request together with its retries. */
export function createHttpAssistantClient(
  apiUrl: string | null,
  timeoutMs = TIMEOUT_MS
): AssistantClient {
  // Every status resolves, so only a request without a response can be retried.
  const http = createAxios({ validateStatus: null });
  axiosRetry(http, {
    retries: RETRY_COUNT,
    retryCondition: isNetworkError,
    retryDelay: linearDelay(RETRY_DELAY_STEP_MS),
  });

  async function sendRequest<Body>(
    config: AxiosRequestConfig,
    bodySchema: z.ZodType<Body>,
    cancelSignal?: AbortSignal
  ): Promise<Body> {
    if (!apiUrl) throw new AssistantError('notConfigured', 'EXPO_PUBLIC_API_URL is not usable');

    // On iOS, axios's `timeout` limits idle time only, so a signal enforces the total.
    const timeoutSignal = AbortSignal.timeout(timeoutMs);
    const signal = cancelSignal ? AbortSignal.any([cancelSignal, timeoutSignal]) : timeoutSignal;
    const response = await http.request({ ...config, baseURL: apiUrl, signal }).catch((error) => {
      if (cancelSignal?.aborted) throw error;
      throw timeoutSignal.aborted
        ? new AssistantError('timeout', `${config.url} timed out after ${timeoutMs} ms`)
        : new AssistantError('unreachable', `${config.url} failed: ${error.message}`);
    });

    const body = bodySchema.safeParse(response.data);
    if (response.status !== 200 || !body.success) throw createResponseError(response);
    return body.data;
  }

  return {
    serverHost: apiUrl && new URL(apiUrl).host,

    async checkHealth(signal) {
      const { assistant } = await sendRequest({ url: '/health' }, healthResponseSchema, signal);
      if (assistant === 'available') return;
      const reason = assistant === 'not_configured' ? 'notConfigured' : 'unavailable';
      throw new AssistantError(reason, `The assistant's status is ${assistant}`);
    },

    run(mode, text, language, signal) {
      const data: ApiSchemas['AssistantRequest'] = { mode, text, language };
      const config = { method: 'post', url: '/assistant', data };
      return sendRequest(config, assistantResponseSchema, signal);
    },
  };
}
