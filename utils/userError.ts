import type { Translate, TranslationKey, TranslationParams } from '~/locales';

/** A failure whose cause the user can act on; `translationKey` is the text that they see. */
export class UserError extends Error {
  readonly translationKey: TranslationKey;
  readonly translationParams?: TranslationParams;

  constructor(
    message: string,
    translationKey: TranslationKey,
    translationParams?: TranslationParams
  ) {
    super(message);
    this.name = 'UserError';
    this.translationKey = translationKey;
    this.translationParams = translationParams;
  }
}

export function getErrorText(t: Translate, error: unknown): string {
  return error instanceof UserError
    ? t(error.translationKey, error.translationParams)
    : t('common.errors.unexpected');
}

/** A `UserError` is explained on screen; any other error is a defect that needs its stack. */
export function logUnexpectedError(error: unknown): void {
  if (!(error instanceof UserError)) console.warn(error);
}
