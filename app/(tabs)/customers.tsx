import type { ReactNode } from 'react';

import { CustomersScreen } from '~/components/customers/CustomersScreen';

export default function CustomersRoute(): ReactNode {
  return <CustomersScreen />;
}
