import { type ReactNode, type Ref, useState } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Footer } from './Footer';

import { GUTTER } from '~/constants/theme';

/** Keeps a field's inline message visible above the keyboard. */
const FIELD_MESSAGE_HEIGHT = 40;

type Props = { ref?: Ref<KeyboardAwareScrollViewRef>; footer?: ReactNode; children: ReactNode };

/** Scrolling content with gutters that keeps the focused field above the keyboard and footer. */
export function ScreenBody({ ref, footer, children }: Props): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <View className="flex-1">
      <KeyboardAwareScrollView
        ref={ref}
        bottomOffset={(footer ? footerHeight : 0) + FIELD_MESSAGE_HEIGHT}
        keyboardShouldPersistTaps="handled"
        style={{ flex: 1 }}
        contentContainerStyle={{ flexGrow: 1 }}>
        <View
          className="grow gap-3 px-5 pt-3"
          style={{ paddingBottom: GUTTER + (footer ? 0 : bottom) }}>
          {children}
        </View>
      </KeyboardAwareScrollView>
      {footer ? (
        <Footer onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
          {footer}
        </Footer>
      ) : null}
    </View>
  );
}
