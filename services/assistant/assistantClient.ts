import type { components } from './generated/api';

export type ApiSchemas = components['schemas'];
export type AssistantMode = ApiSchemas['AssistantMode'];

/** Both methods reject with an `AssistantError`, unless `signal` cancelled the request. */
export interface AssistantClient {
  /** The host that receives the text, or null if the build has no server address. */
  readonly serverHost: string | null;
  /** Resolves if the server can take requests. Sends no text. */
  checkHealth(signal?: AbortSignal): Promise<void>;
  /** `language` is the language of the result. */
  run(
    mode: AssistantMode,
    text: string,
    language: ApiSchemas['Language'],
    signal?: AbortSignal
  ): Promise<ApiSchemas['AssistantResponse']>;
}
