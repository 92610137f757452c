import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { useTapGuard } from '~/hooks/useTapGuard';

/** Dims the screen behind an overlay. Screen readers close the overlay with its own button. */
export function Backdrop({ onPress }: { onPress(): void }): ReactNode {
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={useTapGuard(onPress)}
      className="absolute inset-0 bg-scrim"
    />
  );
}
