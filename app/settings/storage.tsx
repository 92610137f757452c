import type { ReactNode } from 'react';

import { StorageScreen } from '~/components/about/StorageScreen';

export default function StorageRoute(): ReactNode {
  return <StorageScreen />;
}
