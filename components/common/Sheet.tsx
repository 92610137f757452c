import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { Backdrop } from './Backdrop';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { SheetScrollView } from './SheetScrollView';

import { useConfirmDiscard } from '~/hooks/useConfirm';
import { useLocalizer } from '~/hooks/useLocalizer';

/** Keeps a strip of the screen visible above the tallest sheet. */
const TOP_GAP = 12;
const ENTERING_ANIMATION = FadeInDown.duration(200);

type Props = {
  title: string;
  /** Unmount the sheet here; it is open while it is mounted. */
  onClose(): void;
  /** Closing then asks first. */
  hasUnsavedChanges?: boolean;
  /** Pinned under the content, above the keyboard. */
  footer?: ReactNode;
  /** Fills the screen and leaves scrolling to the children, for a list or a long text. */
  isFullHeight?: boolean;
  children: ReactNode;
};

export function Sheet({
  title,
  onClose,
  hasUnsavedChanges,
  footer,
  isFullHeight,
  children,
}: Props): ReactNode {
  const { t } = useLocalizer();
  const { top, bottom } = useSafeAreaInsets();
  const confirmDiscard = useConfirmDiscard();

  async function requestClose(): Promise<void> {
    if (!hasUnsavedChanges || (await confirmDiscard())) onClose();
  }

  return (
    <Overlay label={title} onRequestClose={requestClose}>
      <Backdrop onPress={requestClose} />
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the bottom inset, which the sheet already pads.
        keyboardVerticalOffset={-bottom}
        pointerEvents="box-none"
        style={{ flex: 1, justifyContent: 'flex-end', paddingTop: top + TOP_GAP }}>
        <Animated.View
          entering={ENTERING_ANIMATION}
          style={isFullHeight ? { flex: 1 } : { flexShrink: 1 }}>
          <View
            className={`rounded-t-3xl border-t border-divider bg-background ${isFullHeight ? 'flex-1' : 'shrink'}`}
            style={{ paddingBottom: bottom }}>
            <View className="flex-row items-center gap-3 pb-1 pl-5 pr-2 pt-2">
              <AppText role="heading" variant="heading" className="flex-1">
                {title}
              </AppText>
              <IconButton icon="close" label={t('common.actions.close')} onPress={requestClose} />
            </View>
            {isFullHeight ? (
              <View className="flex-1 gap-3 px-5">{children}</View>
            ) : (
              <SheetScrollView>{children}</SheetScrollView>
            )}
            {footer ? (
              <View className="gap-3 border-t border-divider px-5 py-3">{footer}</View>
            ) : null}
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}
