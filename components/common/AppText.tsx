import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorName } from '~/constants/theme';
import { usePalette } from '~/hooks/usePalette';

const VARIANT_CLASSES = {
  title: 'font-bold text-[28px] leading-[34px] tracking-tight',
  subtitle: 'font-bold text-[22px] leading-7',
  heading: 'font-semibold text-lg leading-6',
  strong: 'font-semibold text-base leading-[22px]',
  medium: 'font-medium text-base leading-[22px]',
  body: 'font-regular text-base leading-[22px]',
  labelStrong: 'font-semibold text-sm',
  label: 'font-regular text-sm',
  badge: 'font-semibold text-xs',
  caption: 'font-regular text-xs',
};

export type TextVariant = keyof typeof VARIANT_CLASSES;

export type AppTextProps = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  /** Uses figures of equal width, so that amounts line up. */
  isTabular?: boolean;
};

export function AppText({
  variant = 'body',
  color = 'text',
  isTabular,
  className = '',
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={2}
      className={`${VARIANT_CLASSES[variant]} ${className}`}
      style={[{ color: palette[color] }, isTabular && { fontVariant: ['tabular-nums'] }, style]}
      {...textProps}
    />
  );
}
