import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { useConfirmDiscard } from './useConfirm';

/**
 * Asks before the screen is left while `hasUnsavedChanges`. Call the returned `allowLeaving`
 * after a save, before navigating away. If `saveChanges` resolves to true, nothing is asked.
 */
export function useLeaveGuard(
  hasUnsavedChanges: boolean,
  { saveChanges, onDiscard }: { saveChanges?(): Promise<boolean>; onDiscard?(): void } = {}
): { allowLeaving(): void } {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isAllowedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (!isAllowedRef.current && !(await saveChanges?.())) {
      if (!(await confirmDiscard())) return;
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return {
    allowLeaving() {
      isAllowedRef.current = true;
    },
  };
}
