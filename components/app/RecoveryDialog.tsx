import type { ReactNode } from 'react';

import { Button } from '~/components/common/Button';
import { Dialog } from '~/components/common/Dialog';
import { useAppInstance } from '~/hooks/appInstance';
import { useInterfaceState } from '~/hooks/useInterfaceState';
import { useLocalizer } from '~/hooks/useLocalizer';

export function RecoveryDialog(): ReactNode {
  const { t } = useLocalizer();
  const { interfaceStore } = useAppInstance();
  const hasRecoveredFiles = useInterfaceState((state) => state.hasRecoveredFiles);
  if (!hasRecoveredFiles) return null;

  const closeDialog = (): void => interfaceStore.setState({ hasRecoveredFiles: false });
  return (
    <Dialog
      title={t('common.startup.recoveredTitle')}
      message={t('common.startup.recovered')}
      onClose={closeDialog}>
      <Button variant="primary" label={t('common.actions.done')} onPress={closeDialog} />
    </Dialog>
  );
}
