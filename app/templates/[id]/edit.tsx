import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { TemplateFormScreen } from '~/components/templates/TemplateFormScreen';

export default function EditTemplateRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <TemplateFormScreen templateId={id} />;
}
