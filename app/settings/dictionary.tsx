import type { ReactNode } from 'react';

import { PersonalDictionaryScreen } from '~/components/spelling/PersonalDictionaryScreen';

export default function DictionaryRoute(): ReactNode {
  return <PersonalDictionaryScreen />;
}
