import type { TranslationParams } from '~/locales';
import { UserError } from '~/utils/userError';

export type AssistantErrorReason =
  | 'disabled'
  | 'notConfigured'
  | 'offline'
  | 'unreachable'
  | 'unavailable'
  | 'timeout'
  | 'refused'
  | 'tooLong'
  | 'rateLimitedMinutes'
  | 'rateLimitedHours'
  | 'failed';

export class AssistantError extends UserError {
  readonly reason: AssistantErrorReason;

  constructor(reason: AssistantErrorReason, message: string, params?: TranslationParams) {
    super(message, `assistant.errors.${reason}.message`, params);
    this.name = 'AssistantError';
    this.reason = reason;
  }
}

export function createRateLimitError(retryAfterSeconds: number): AssistantError {
  const message = `Rate limited for ${retryAfterSeconds} seconds`;
  const minuteCount = Math.ceil(retryAfterSeconds / 60);
  return minuteCount < 60
    ? new AssistantError('rateLimitedMinutes', message, { count: minuteCount })
    : new AssistantError('rateLimitedHours', message, { count: Math.ceil(minuteCount / 60) });
}

export function toAssistantError(error: unknown): AssistantError {
  return error instanceof AssistantError ? error : new AssistantError('failed', String(error));
}
