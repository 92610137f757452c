import type { ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { AppText } from '~/components/common/AppText';
import { Banner } from '~/components/common/Banner';
import { Button } from '~/components/common/Button';
import { type AssistantRequest, MAX_ASSISTANT_TEXT_LENGTH } from '~/domain/assistantRequest';
import type { AssistantRequestState } from '~/hooks/useAssistantRequest';
import { useLocalizer } from '~/hooks/useLocalizer';
import { getErrorText } from '~/utils/userError';

type Props = {
  control: Control<AssistantRequest>;
  request: AssistantRequestState;
  isChecking: boolean;
  onSend(): void;
};

export function RequestFooter({ control, request, isChecking, onSend }: Props): ReactNode {
  const { t, formatCount } = useLocalizer();
  const { error, isPending, cancel } = request;
  const text = useWatch({ control, name: 'text' });
  const excessLength = text.trim().length - MAX_ASSISTANT_TEXT_LENGTH;
  const idleLabel = t(isChecking ? 'assistant.request.checking' : 'assistant.request.send');
  return (
    <>
      {/* The field's own message is out of view under a text this long. */}
      {excessLength > 0 && (
        <Banner
          tone="warning"
          text={t('assistant.request.excess', {
            count: excessLength,
            limit: formatCount(MAX_ASSISTANT_TEXT_LENGTH),
          })}
        />
      )}
      {error && (
        <Banner
          tone="danger"
          text={`${t(`assistant.errors.${error.reason}.title`)}. ${getErrorText(t, error)}`}
        />
      )}
      {/* Cancel is not in the send button's position, where a double tap would press it. */}
      {isPending && (
        <View className="-my-2 flex-row items-center gap-3">
          <AppText
            variant="label"
            color="textMuted"
            accessibilityLiveRegion="polite"
            className="flex-1">
            {t('assistant.request.writingHint')}
          </AppText>
          <Button variant="text" label={t('common.actions.cancel')} onPress={cancel} />
        </View>
      )}
      <Button
        variant="primary"
        icon="creation-outline"
        label={isPending ? t('assistant.request.writing') : idleLabel}
        disabled={excessLength > 0}
        isPending={isChecking || isPending}
        onPress={onSend}
      />
    </>
  );
}
