import type { ReactNode } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';

import { ModePicker } from './ModePicker';

import { FormTextField } from '~/components/common/FormTextField';
import { LanguageField } from '~/components/common/LanguageField';
import { type AssistantRequest, getDefaultResultLanguage } from '~/domain/assistantRequest';
import { useLocalizer } from '~/hooks/useLocalizer';
import type { Language } from '~/types/preferences';

type Props = { form: UseFormReturn<AssistantRequest>; sourceLanguage: Language; disabled: boolean };

export function RequestFields({ form, sourceLanguage, disabled }: Props): ReactNode {
  const { t } = useLocalizer();
  const { control, setValue, getFieldState } = form;
  const [mode, language] = useWatch({ control, name: ['mode', 'language'] });

  function selectMode(selectedMode: AssistantRequest['mode']): void {
    setValue('mode', selectedMode);
    if (!getFieldState('language').isTouched) {
      setValue('language', getDefaultResultLanguage(selectedMode, sourceLanguage));
    }
  }

  return (
    <>
      <ModePicker value={mode} onChange={selectMode} disabled={disabled} />
      <LanguageField
        label={t('assistant.request.language')}
        value={language}
        onChange={(value) => setValue('language', value, { shouldTouch: true })}
        disabled={disabled}
      />
      <FormTextField
        control={control}
        name="text"
        label={t('assistant.request.text')}
        placeholder={t('assistant.request.placeholder')}
        hint={t('assistant.request.hint')}
        minLineCount={5}
        disabled={disabled}
      />
    </>
  );
}
