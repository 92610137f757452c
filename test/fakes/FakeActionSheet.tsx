import type { ReactNode } from 'react';
import { View } from 'react-native';

/** The real sheet stays transparent until it is measured, and Jest has no layout. */
export default function FakeActionSheet({ children }: { children: ReactNode }) {
  return <View>{children}</View>;
}
