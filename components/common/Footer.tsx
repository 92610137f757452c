import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const VERTICAL_PADDING = 12;

/** The main action, pinned above the safe area and the keyboard. */
export function Footer({
  children,
  onLayout,
}: Pick<ViewProps, 'children' | 'onLayout'>): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: bottom }}>
      <View
        onLayout={onLayout}
        className="gap-3 border-t border-divider bg-background px-5"
        style={{ paddingTop: VERTICAL_PADDING, paddingBottom: bottom + VERTICAL_PADDING }}>
        {children}
      </View>
    </KeyboardStickyView>
  );
}
