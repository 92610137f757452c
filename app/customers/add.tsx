import type { ReactNode } from 'react';

import { CustomerFormScreen } from '~/components/customers/CustomerFormScreen';

export default function AddCustomerRoute(): ReactNode {
  return <CustomerFormScreen />;
}
