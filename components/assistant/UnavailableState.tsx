import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '~/components/common/Button';
import { EmptyState } from '~/components/common/EmptyState';
import type { IconName } from '~/components/common/Icon';
import { useLocalizer } from '~/hooks/useLocalizer';
import type { AssistantError, AssistantErrorReason } from '~/services/assistant/assistantError';
import { getErrorText } from '~/utils/userError';

const ICONS: Partial<Record<AssistantErrorReason, IconName>> = {
  disabled: 'creation-outline',
  notConfigured: 'cog-off-outline',
  offline: 'wifi-off',
};

type Props = { error: AssistantError; isChecking: boolean; onRetry(): void; onClose(): void };

export function UnavailableState({ error, isChecking, onRetry, onClose }: Props): ReactNode {
  const { t } = useLocalizer();

  function openSettings(): void {
    onClose();
    router.navigate('/settings/assistant');
  }

  return (
    <EmptyState
      icon={ICONS[error.reason] ?? 'cloud-off-outline'}
      title={t(`assistant.errors.${error.reason}.title`)}
      message={getErrorText(t, error)}>
      {error.reason === 'disabled' ? (
        <Button variant="primary" label={t('common.actions.openSettings')} onPress={openSettings} />
      ) : (
        <Button
          variant="primary"
          label={t('common.actions.retry')}
          isPending={isChecking}
          onPress={onRetry}
        />
      )}
    </EmptyState>
  );
}
