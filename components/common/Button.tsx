import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native-paper';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

import { usePalette } from '~/hooks/usePalette';

const FILLED = 'min-h-[52px] px-2';

const VARIANTS = {
  primary: { classes: `${FILLED} border border-accentBorder bg-accent`, color: 'onAccent' },
  secondary: { classes: `${FILLED} bg-fill`, color: 'text' },
  danger: { classes: `${FILLED} bg-danger`, color: 'onStatus' },
  text: { classes: '', color: 'accentText' },
  dangerText: { classes: '', color: 'danger' },
} as const;

type Props = {
  label: string;
  onPress(): void;
  /** `primary` appears once per screen, for the next step. */
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isSmall?: boolean;
  disabled?: boolean;
  isPending?: boolean;
  /** Replaces `label` for screen readers when the visible text lacks context. */
  accessibilityLabel?: string;
  className?: string;
};

export function Button({
  label,
  onPress,
  variant = 'secondary',
  icon,
  isSmall,
  disabled,
  isPending,
  accessibilityLabel = label,
  className = '',
}: Props): ReactNode {
  const palette = usePalette();
  const isFilled = VARIANTS[variant].classes !== '';
  const { classes } = VARIANTS[disabled && isFilled ? 'secondary' : variant];
  const color = disabled ? 'textMuted' : VARIANTS[variant].color;

  return (
    <Touchable
      label={accessibilityLabel}
      onPress={onPress}
      disabled={disabled || isPending}
      aria-busy={isPending}
      className={`flex-row items-center justify-center gap-2 rounded-2xl py-1 ${classes} ${className}`}>
      {isPending ? (
        <ActivityIndicator size={20} color={palette[color]} aria-hidden />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <AppText
        variant={isSmall ? 'labelStrong' : 'strong'}
        color={color}
        className="shrink text-center">
        {label}
      </AppText>
    </Touchable>
  );
}
