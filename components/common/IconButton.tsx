import type { ReactNode } from 'react';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

import type { ColorName } from '~/constants/theme';

const VARIANT_CLASSES = {
  plain: '',
  filled: 'bg-fill',
  primary: 'border border-accentBorder bg-accent',
};

type Props = {
  icon: IconName;
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANT_CLASSES;
  color?: ColorName;
  disabled?: boolean;
  className?: string;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = variant === 'primary' ? 'onAccent' : 'text',
  disabled,
  className = '',
}: Props): ReactNode {
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={disabled}
      className={`h-12 w-12 items-center justify-center rounded-full ${VARIANT_CLASSES[variant]} ${className}`}>
      <Icon name={icon} color={disabled ? 'outline' : color} size={24} />
    </Touchable>
  );
}
