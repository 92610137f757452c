import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { AppText } from './AppText';

type Props = {
  label: string;
  description?: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
  disabled?: boolean;
};

/** The text toggles the switch too; screen readers reach the switch itself. */
export function SwitchRow({ label, description, isChecked, onChange, disabled }: Props): ReactNode {
  return (
    <View className="flex-row items-center gap-3">
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!isChecked)}
        className="min-h-12 flex-1 justify-center py-2">
        <AppText color={disabled ? 'textMuted' : 'text'}>{label}</AppText>
        {description ? (
          <AppText variant="label" color="textMuted">
            {description}
          </AppText>
        ) : null}
      </Pressable>
      <Switch
        accessibilityLabel={label}
        value={isChecked}
        onValueChange={onChange}
        disabled={disabled}
      />
    </View>
  );
}
