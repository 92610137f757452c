import type { ReactNode } from 'react';

import { TemplateFormScreen } from '~/components/templates/TemplateFormScreen';

export default function AddTemplateRoute(): ReactNode {
  return <TemplateFormScreen />;
}
