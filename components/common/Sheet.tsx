import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import ActionSheet, { type ActionSheetRef } from 'react-native-actions-sheet';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { SheetScrollView } from './SheetScrollView';

import { useConfirmDiscard } from '~/hooks/useConfirm';
import { useLocalizer } from '~/hooks/useLocalizer';
import { usePalette } from '~/hooks/usePalette';

const SHEET_RADIUS = 24;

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

function showWhileMounted(sheet: ActionSheetRef | null): void {
  sheet?.show();
}

export function Sheet({
  title,
  onClose,
  hasUnsavedChanges,
  footer,
  isFullHeight,
  children,
}: Props): ReactNode {
  const { t } = useLocalizer();
  const palette = usePalette();
  const { height } = useWindowDimensions();
  const confirmDiscard = useConfirmDiscard();

  async function requestClose(): Promise<void> {
    if (!hasUnsavedChanges || (await confirmDiscard())) onClose();
  }

  return (
    <Overlay label={title} onRequestClose={requestClose}>
      <ActionSheet
        ref={showWhileMounted}
        isModal={false}
        closeOnPressBack={false}
        closeOnTouchBackdrop={false}
        onTouchBackdrop={requestClose}
        backdropProps={{ accessible: false, tabIndex: -1 }}
        defaultOverlayOpacity={1}
        overlayColor={palette.scrim}
        containerStyle={{
          backgroundColor: palette.background,
          borderTopLeftRadius: SHEET_RADIUS,
          borderTopRightRadius: SHEET_RADIUS,
          ...(isFullHeight && { height: height * 0.94 }),
        }}>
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
        {footer ? <View className="gap-3 border-t border-divider px-5 py-3">{footer}</View> : null}
      </ActionSheet>
    </Overlay>
  );
}
