import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { useCompactLayout } from '~/hooks/useCompactLayout';

/** Lays out fields or buttons in equal columns, and stacks them when the layout is compact. */
export function Columns({ children }: { children: ReactNode }): ReactNode {
  const isCompact = useCompactLayout();
  return (
    <View className={`gap-3 ${isCompact ? '' : 'flex-row'}`}>
      {Children.map(
        children,
        (child) => child && <View className={isCompact ? '' : 'flex-1'}>{child}</View>
      )}
    </View>
  );
}
