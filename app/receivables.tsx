import type { ReactNode } from 'react';

import { ReceivablesScreen } from '~/components/payments/ReceivablesScreen';

export default function ReceivablesRoute(): ReactNode {
  return <ReceivablesScreen />;
}
