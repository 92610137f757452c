import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListRow } from '~/components/common/ListRow';
import { useLocalizer } from '~/hooks/useLocalizer';
import { useStorageUsage } from '~/hooks/useStorageUsage';

/** Its own component, so that the measurement's progress does not render the whole menu. */
export function StorageRow(): ReactNode {
  const { t, formatByteCount } = useLocalizer();
  const state = useStorageUsage();
  return (
    <ListRow
      icon="harddisk"
      title={t('settings.storage')}
      value={state.status === 'ready' ? formatByteCount(state.usage.totalByteCount) : undefined}
      onPress={() => router.navigate('/settings/storage')}
    />
  );
}
