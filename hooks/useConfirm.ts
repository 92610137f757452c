import { useCallback } from 'react';

import { useAppInstance } from './appInstance';
import { useLocalizer } from './useLocalizer';

import type { ConfirmationRequest } from '~/stores/interfaceStore';

/** Returns a function that shows a dialog and resolves to the user's answer. */
export function useConfirm(): (request: ConfirmationRequest) => Promise<boolean> {
  const { interfaceStore } = useAppInstance();
  return useCallback(
    (request) =>
      new Promise((resolve) => {
        interfaceStore.getState().confirmation?.resolve(false);
        interfaceStore.setState({ confirmation: { ...request, resolve } });
      }),
    [interfaceStore]
  );
}

export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useLocalizer();
  const confirm = useConfirm();
  return useCallback(
    () =>
      confirm({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.actions.discard'),
        cancelLabel: t('common.discard.keepEditing'),
        isDestructive: true,
      }),
    [t, confirm]
  );
}

export function useConfirmDeletion(): (
  request: Pick<ConfirmationRequest, 'title' | 'message'>
) => Promise<boolean> {
  const { t } = useLocalizer();
  const confirm = useConfirm();
  return (request) =>
    confirm({ ...request, confirmLabel: t('common.actions.delete'), isDestructive: true });
}
