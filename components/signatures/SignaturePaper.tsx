import type { ReactNode } from 'react';
import { View } from 'react-native';

import { palettes } from '~/constants/theme';

/** White in both themes, because the ink is dark. */
export function SignaturePaper({ children }: { children: ReactNode }): ReactNode {
  return (
    <View
      className="h-44 overflow-hidden rounded-xl border border-outline"
      style={{ backgroundColor: palettes.light.background }}>
      <View
        className="absolute bottom-9 left-5 right-5 h-px"
        style={{ backgroundColor: palettes.light.outline }}
      />
      {children}
    </View>
  );
}
