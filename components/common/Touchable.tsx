import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';

import { useTapGuard } from '~/hooks/useTapGuard';

type Props = Omit<PressableProps, 'onPress' | 'style' | 'aria-label'> & {
  /** What a screen reader announces. */
  label: string;
  onPress(): void;
};

/** The base of every control: a role, a label, a 48-point target and pressed feedback. */
export function Touchable({
  label,
  role = 'button',
  className = '',
  onPress,
  ...pressableProps
}: Props): ReactNode {
  return (
    <Pressable
      role={role}
      aria-label={label}
      className={`min-h-12 min-w-12 active:opacity-60 ${className}`}
      onPress={useTapGuard(onPress)}
      {...pressableProps}
    />
  );
}
