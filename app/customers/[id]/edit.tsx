import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CustomerFormScreen } from '~/components/customers/CustomerFormScreen';

export default function EditCustomerRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CustomerFormScreen customerId={id} />;
}
