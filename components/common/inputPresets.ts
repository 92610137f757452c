import type { TextInputProps } from 'react-native';

/** Keyboard, capitalization and autofill settings, spread onto a text field. */
export const INPUT_PRESETS = {
  name: { autoCapitalize: 'words', autoCorrect: false, autoComplete: 'name' },
  organization: {
    autoCapitalize: 'words',
    autoCorrect: false,
    textContentType: 'organizationName',
  },
  street: { autoCapitalize: 'words', autoCorrect: false, autoComplete: 'street-address' },
  city: { autoCapitalize: 'words', textContentType: 'addressCity' },
  region: { autoCapitalize: 'words', autoCorrect: false, textContentType: 'addressState' },
  postalCode: {
    autoCapitalize: 'characters',
    autoCorrect: false,
    autoComplete: 'postal-code',
    keyboardType: 'numbers-and-punctuation',
  },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false, autoComplete: 'email' },
  code: { autoCapitalize: 'characters', autoCorrect: false, autoComplete: 'off' },
  integer: { inputMode: 'numeric', autoComplete: 'off' },
  decimal: { inputMode: 'decimal', autoComplete: 'off' },
} satisfies Record<string, TextInputProps>;
