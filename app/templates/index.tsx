import type { ReactNode } from 'react';

import { TemplatesScreen } from '~/components/templates/TemplatesScreen';

export default function TemplatesRoute(): ReactNode {
  return <TemplatesScreen />;
}
