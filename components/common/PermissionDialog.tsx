import type { ReactNode } from 'react';

import { Button } from './Button';
import { Dialog } from './Dialog';

import { useAction } from '~/hooks/useAction';
import { useLocalizer } from '~/hooks/useLocalizer';
import { useServices } from '~/hooks/useServices';

export type Permission = 'camera' | 'library' | 'microphone';

type Props = { permission: Permission; onClose(): void };

/** Explains a denied permission. The next attempt asks the system again. */
export function PermissionDialog({ permission, onClose }: Props): ReactNode {
  const { t } = useLocalizer();
  const { linking } = useServices();
  const openSettings = useAction(async () => {
    await linking.openAppSettings();
    onClose();
  });

  return (
    <Dialog
      title={t(`media.permissions.${permission}.title`)}
      message={t(`media.permissions.${permission}.message`)}
      onClose={onClose}>
      <Button label={t('media.permissions.notNow')} onPress={onClose} />
      <Button
        variant="primary"
        label={t('common.actions.openSettings')}
        onPress={openSettings.run}
      />
    </Dialog>
  );
}
