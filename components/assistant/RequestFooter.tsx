import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '~/components/common/AppText';
import { Banner } from '~/components/common/Banner';
import { Button } from '~/components/common/Button';
import type { AssistantRequestState } from '~/hooks/useAssistantRequest';
import { useLocalizer } from '~/hooks/useLocalizer';
import { getErrorText } from '~/utils/userError';

type Props = { request: AssistantRequestState; isChecking: boolean; onSend(): void };

export function RequestFooter({ request, isChecking, onSend }: Props): ReactNode {
  const { t } = useLocalizer();
  const { error, isPending, cancel } = request;
  const idleLabel = t(isChecking ? 'assistant.request.checking' : 'assistant.request.send');
  return (
    <>
      {error && (
        <Banner
          tone="danger"
          text={`${t(`assistant.errors.${error.reason}.title`)}. ${getErrorText(t, error)}`}
        />
      )}
      {/* Cancel is not in the send button's position, where a double tap would press it. */}
      {isPending && (
        <View className="-my-2 flex-row items-center gap-3">
          <AppText variant="label" color="textMuted" aria-live="polite" className="flex-1">
            {t('assistant.request.writingHint')}
          </AppText>
          <Button variant="text" label={t('common.actions.cancel')} onPress={cancel} />
        </View>
      )}
      <Button
        variant="primary"
        icon="creation-outline"
        label={isPending ? t('assistant.request.writing') : idleLabel}
        isPending={isChecking || isPending}
        onPress={onSend}
      />
    </>
  );
}
