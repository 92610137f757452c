import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

/** Fits a one-word label and its icon at the default text size. */
const MIN_BUTTON_WIDTH = 130;

/** Two one-word buttons. Unlike `Columns`, it stacks them only for large text, to save height. */
export function ButtonPair({ children }: { children: [ReactNode, ReactNode] }): ReactNode {
  const { fontScale } = useWindowDimensions();
  const style = { flexGrow: 1, flexBasis: MIN_BUTTON_WIDTH * fontScale };
  return (
    <View className="flex-row flex-wrap gap-3">
      <View style={style}>{children[0]}</View>
      <View style={style}>{children[1]}</View>
    </View>
  );
}
