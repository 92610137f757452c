import { type ReactNode, useEffect, useId } from 'react';
import { AccessibilityInfo, BackHandler, Keyboard, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { useAppInstance } from '~/hooks/appInstance';
import { useInterfaceState } from '~/hooks/useInterfaceState';
import { useLatestCallback } from '~/hooks/useLatestCallback';

type Props = { label: string; onRequestClose(): void; children: ReactNode };

/**
 * A modal layer over the screen, open while it is mounted. It is a portal rather than a native
 * modal, because iOS presents one modal at a time and notices could not appear above it.
 * The children cannot read a React context that the calling screen provides.
 */
export function Overlay({ label, onRequestClose, children }: Props): ReactNode {
  const id = useId();
  const { interfaceStore } = useAppInstance();
  const isCovered = useInterfaceState(({ overlayIds }) => overlayIds.slice(0, -1).includes(id));
  const requestClose = useLatestCallback(onRequestClose);

  useEffect(() => {
    Keyboard.dismiss();
    interfaceStore.setState(({ overlayIds }) => ({ overlayIds: [...overlayIds, id] }));
    // The latest listener runs first, so the back button reaches the top overlay.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      requestClose();
      return true;
    });
    return () => {
      subscription.remove();
      interfaceStore.setState(({ overlayIds }) => ({
        overlayIds: overlayIds.filter((overlayId) => overlayId !== id),
      }));
    };
  }, [id, interfaceStore, requestClose]);

  useEffect(() => AccessibilityInfo.announceForAccessibility(label), [label]);

  return (
    <Portal>
      <View
        role="dialog"
        aria-label={label}
        aria-modal={!isCovered}
        aria-hidden={isCovered}
        onAccessibilityEscape={onRequestClose}
        className="absolute inset-0 z-0 overflow-hidden">
        {children}
      </View>
    </Portal>
  );
}
