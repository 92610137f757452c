import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

import { useServices } from '~/hooks/useServices';

const ICONS = {
  checkbox: { checked: 'checkbox-marked', unchecked: 'checkbox-blank-outline' },
  radio: { checked: 'radiobox-marked', unchecked: 'radiobox-blank' },
} as const;

type Props = {
  type: keyof typeof ICONS;
  label: string;
  description?: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
  disabled?: boolean;
};

/** A labelled checkbox or radio button whose whole row is the touch target. */
export function ChoiceRow({
  type,
  label,
  description,
  isChecked,
  onChange,
  disabled,
}: Props): ReactNode {
  const { haptics } = useServices();
  return (
    <Touchable
      role={type}
      label={label}
      accessibilityHint={description}
      aria-checked={isChecked}
      disabled={disabled}
      onPress={() => {
        haptics.playSelection();
        onChange(!isChecked);
      }}
      className="flex-row items-center gap-3 py-3">
      <View className="flex-1">
        <AppText color={disabled ? 'textMuted' : 'text'}>{label}</AppText>
        {description ? (
          <AppText variant="label" color="textMuted">
            {description}
          </AppText>
        ) : null}
      </View>
      <Icon
        name={ICONS[type][isChecked ? 'checked' : 'unchecked']}
        color={isChecked ? 'accentText' : 'outline'}
        size={24}
      />
    </Touchable>
  );
}
