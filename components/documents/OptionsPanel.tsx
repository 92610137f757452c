import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

/** The notices and choices under a PDF. It scrolls, so that large text leaves room for the page. */
export function OptionsPanel({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView className="-mb-px max-h-[36%] grow-0" contentContainerClassName="px-5">
      {children}
    </ScrollView>
  );
}
