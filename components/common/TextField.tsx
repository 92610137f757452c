import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { Field, type FieldProps } from './Field';

import { usePalette } from '~/hooks/usePalette';

const LINE_HEIGHT = 22;
const VERTICAL_PADDING = 24;

export type TextFieldProps = FieldProps &
  Omit<TextInputProps, 'editable' | 'multiline' | 'maxLength'> & {
    ref?: Ref<TextInput>;
    /** Makes the field multiline; it grows with its text. */
    minLineCount?: number;
  };

export function TextField({
  label,
  error,
  hint,
  disabled,
  trailing,
  minLineCount,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const multilineProps: TextInputProps | undefined = minLineCount
    ? {
        multiline: true,
        scrollEnabled: false,
        textAlignVertical: 'top',
        style: {
          lineHeight: LINE_HEIGHT,
          minHeight: minLineCount * LINE_HEIGHT + VERTICAL_PADDING,
        },
      }
    : undefined;

  return (
    <Field
      {...{ label, error, hint, disabled, trailing, isFocused }}
      isEmpty={!inputProps.value?.trim()}>
      <TextInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        readOnly={disabled}
        maxFontSizeMultiplier={2}
        placeholderTextColor={palette.textMuted}
        cursorColor={palette.accentText}
        className="min-h-12 min-w-0 flex-1 p-3 font-regular text-[16px] text-text outline-none"
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...multilineProps}
        {...inputProps}
      />
    </Field>
  );
}
