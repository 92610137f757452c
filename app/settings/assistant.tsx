import type { ReactNode } from 'react';

import { AssistantSettingsScreen } from '~/components/assistant/AssistantSettingsScreen';

export default function AssistantSettingsRoute(): ReactNode {
  return <AssistantSettingsScreen />;
}
