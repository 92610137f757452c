import { useMemo } from 'react';
import { AccessibilityInfo } from 'react-native';
import { showMessage } from 'react-native-flash-message';

import { useLocalizer } from './useLocalizer';
import { useServices } from './useServices';

import { getErrorText, logUnexpectedError } from '~/utils/userError';

const SUCCESS_DURATION_MS = 2_000;
const PROBLEM_DURATION_MS = 6_000;

export type Notice = {
  showSuccess(text: string): void;
  showWarning(text: string): void;
  /** Shows the text of a `UserError`, or a general message for any other error. */
  showError(error: unknown): void;
};

function showNotice(type: 'success' | 'warning' | 'danger', message: string): void {
  showMessage({
    type,
    message,
    duration: type === 'success' ? SUCCESS_DURATION_MS : PROBLEM_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

export function useNotice(): Notice {
  const { t } = useLocalizer();
  const { haptics } = useServices();
  return useMemo(
    () => ({
      showSuccess(text) {
        haptics.playSuccess();
        showNotice('success', text);
      },
      showWarning: (text) => showNotice('warning', text),
      showError(error) {
        logUnexpectedError(error);
        showNotice('danger', getErrorText(t, error));
      },
    }),
    [t, haptics]
  );
}
