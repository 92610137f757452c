import { type ReactNode, useRef } from 'react';
import { type FocusEvent, ScrollView, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

/** Keeps the field's label in view with the field. */
const LABEL_HEIGHT = 32;

/** The keyboard shrinks a sheet after a field is focused, and iOS does not scroll again for it. */
export function SheetScrollView({ children }: { children: ReactNode }): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedFieldRef = useRef<FocusEvent['target']>(null);

  function revealFocusedField(): void {
    if (!KeyboardController.isVisible() || !contentRef.current) return;
    focusedFieldRef.current?.measureLayout(contentRef.current, (_left, top) =>
      scrollViewRef.current?.scrollTo({ y: Math.max(top - LABEL_HEIGHT, 0) })
    );
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onLayout={revealFocusedField}
      className="shrink grow-0">
      <View
        ref={contentRef}
        onFocus={(event) => (focusedFieldRef.current = event.target)}
        onBlur={() => (focusedFieldRef.current = null)}
        className="gap-3 px-5 pb-5">
        {children}
      </View>
    </ScrollView>
  );
}
