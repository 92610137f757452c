import type { ReactNode } from 'react';

import { Button } from '~/components/common/Button';
import { Dialog } from '~/components/common/Dialog';
import { useAppInstance } from '~/hooks/appInstance';
import { useInterfaceState } from '~/hooks/useInterfaceState';
import { useLocalizer } from '~/hooks/useLocalizer';

/** Shows the question that `useConfirm` asks. */
export function ConfirmationHost(): ReactNode {
  const { t } = useLocalizer();
  const { interfaceStore } = useAppInstance();
  const confirmation = useInterfaceState((state) => state.confirmation);
  if (!confirmation) return null;

  const submitAnswer = (isConfirmed: boolean): void => {
    interfaceStore.setState({ confirmation: null });
    confirmation.resolve(isConfirmed);
  };

  return (
    <Dialog
      title={confirmation.title}
      message={confirmation.message}
      onClose={() => submitAnswer(false)}>
      <Button
        label={confirmation.cancelLabel ?? t('common.actions.cancel')}
        onPress={() => submitAnswer(false)}
      />
      <Button
        variant={confirmation.isDestructive ? 'danger' : 'primary'}
        label={confirmation.confirmLabel}
        onPress={() => submitAnswer(true)}
      />
    </Dialog>
  );
}
