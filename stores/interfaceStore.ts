import { createStore, type StoreApi } from 'zustand';

import type { TranslationKey } from '~/locales';

export type ConfirmationRequest = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};

export type InterfaceState = {
  /** The open sheets and dialogs, from bottom to top. */
  overlayIds: string[];
  confirmation: (ConfirmationRequest & { resolve(isConfirmed: boolean): void }) | null;
  hasPendingSaves: boolean;
  autosaveFailure: { error: unknown } | null;
  /** Fields whose text on screen cannot be saved, with their autosave keys. */
  invalidEdits: { key: string; messageKey: TranslationKey }[];
  /** A damaged store was replaced with its backup, and the user has not been told yet. */
  hasRecoveredFiles: boolean;
};

export function createInterfaceStore(): StoreApi<InterfaceState> {
  return createStore<InterfaceState>(() => ({
    overlayIds: [],
    confirmation: null,
    hasPendingSaves: false,
    autosaveFailure: null,
    invalidEdits: [],
    hasRecoveredFiles: false,
  }));
}
