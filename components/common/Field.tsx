import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

export type FieldProps = {
  label: string;
  /** Translated text. It also turns the outline red. */
  error?: string;
  hint?: string;
  disabled?: boolean;
  /** Icon buttons or a unit, inside the outline at the right. */
  trailing?: ReactNode;
};

function getOutlineClasses(
  { error, disabled }: Pick<FieldProps, 'error' | 'disabled'>,
  isFocused?: boolean
): string {
  if (error) return 'border-danger bg-background';
  if (disabled) return 'border-divider bg-fill';
  return isFocused ? 'border-accentBorder bg-background' : 'border-outline bg-background';
}

/** The label, outline and message that every kind of field shares. */
export function Field({
  label,
  error,
  hint,
  disabled,
  trailing,
  isFocused,
  isEmpty,
  children,
}: FieldProps & {
  isFocused?: boolean;
  /** An empty field with an error is a missing required one, and gets the red marker. */
  isEmpty?: boolean;
  children: ReactNode;
}): ReactNode {
  const message = error ?? hint;
  return (
    <View className="gap-1">
      <AppText variant="label" color="textMuted" aria-hidden>
        {label}
        {error && isEmpty ? (
          <AppText variant="labelStrong" color="danger">
            {' '}
            *
          </AppText>
        ) : null}
      </AppText>
      <View
        className={`flex-row items-center overflow-hidden rounded-xl border ${getOutlineClasses({ error, disabled }, isFocused)}`}>
        {children}
        {trailing}
      </View>
      {message ? (
        <AppText
          variant="caption"
          color={error ? 'danger' : 'textMuted'}
          accessibilityLiveRegion="polite">
          {message}
        </AppText>
      ) : null}
    </View>
  );
}
