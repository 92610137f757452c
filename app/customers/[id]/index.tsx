import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CustomerScreen } from '~/components/customers/CustomerScreen';

export default function CustomerRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CustomerScreen customerId={id} />;
}
