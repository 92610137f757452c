import type { ReactNode } from 'react';

import { LicensesScreen } from '~/components/about/LicensesScreen';

export default function LicensesRoute(): ReactNode {
  return <LicensesScreen />;
}
