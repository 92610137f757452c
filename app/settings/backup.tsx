import type { ReactNode } from 'react';

import { BackupScreen } from '~/components/backup/BackupScreen';

export default function BackupRoute(): ReactNode {
  return <BackupScreen />;
}
