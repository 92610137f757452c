import type { ComponentType } from 'react';

import type { Language } from '~/types/preferences';

export type DatePickerProps = {
  /** A calendar date, `YYYY-MM-DD`. */
  value: string;
  minimumDate?: string;
  language: Language;
  colorScheme: 'light' | 'dark';
  accentColor: string;
  onChange(value: string): void;
  /** Called when a dialog closes without a choice. */
  onDismiss(): void;
};

export interface DatePicker {
  /** A dialog opens by itself when mounted; an inline calendar needs a sheet around it. */
  readonly presentation: 'dialog' | 'inline';
  readonly Component: ComponentType<DatePickerProps>;
}
