import { Picker } from '@react-native-picker/picker';
import { type ReactNode, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';
import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';

import { useLocalizer } from '~/hooks/useLocalizer';
import { usePalette } from '~/hooks/usePalette';

const VALUE_CLASSES = 'min-h-12 flex-1 flex-row items-center gap-2 px-3';

type Props<Value> = Omit<FieldProps, 'trailing'> & {
  options: { value: Value; label: string }[];
  /** A value that is not among `options` shows "Choose". */
  value: string;
  onChange(value: Value): void;
};

export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  ...fieldProps
}: Props<Value>): ReactNode {
  const { t } = useLocalizer();
  const palette = usePalette();
  const [isWheelOpen, setIsWheelOpen] = useState(false);
  const { label, disabled } = fieldProps;
  const selectedOption = options.find((option) => option.value === value);
  const valueLabel = selectedOption?.label ?? t('common.choose');
  const closeWheel = (): void => setIsWheelOpen(false);
  // The iOS picker is a wheel, shown in a sheet. Elsewhere it opens its own list when touched.
  const isWheel = Platform.OS === 'ios';

  const picker = (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      enabled={!disabled}
      selectedValue={selectedOption?.value ?? ''}
      onValueChange={(newValue) => newValue !== '' && onChange(newValue as Value)}
      itemStyle={{ color: palette.text }}
      style={isWheel ? undefined : [StyleSheet.absoluteFill, { opacity: 0.01 }]}>
      {!selectedOption && <Picker.Item value="" label={valueLabel} />}
      {options.map((option) => (
        <Picker.Item key={option.value} {...option} />
      ))}
    </Picker>
  );
  const valueContent = (
    <>
      <AppText color={selectedOption ? 'text' : 'textMuted'} className="flex-1 py-2">
        {valueLabel}
      </AppText>
      <Icon name="chevron-down" />
    </>
  );

  if (!isWheel) {
    return (
      <Field {...fieldProps} isEmpty={!selectedOption}>
        <View aria-hidden className={VALUE_CLASSES}>
          {valueContent}
        </View>
        {picker}
      </Field>
    );
  }
  return (
    <Field {...fieldProps} isEmpty={!selectedOption}>
      <Touchable
        label={label}
        aria-valuetext={valueLabel}
        disabled={disabled}
        onPress={() => setIsWheelOpen(true)}
        className={VALUE_CLASSES}>
        {valueContent}
      </Touchable>
      {isWheelOpen && (
        <Sheet
          title={label}
          onClose={closeWheel}
          footer={
            <Button variant="primary" label={t('common.actions.done')} onPress={closeWheel} />
          }>
          {picker}
        </Sheet>
      )}
    </Field>
  );
}
