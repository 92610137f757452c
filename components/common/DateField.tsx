import { type ReactNode, useState } from 'react';

import { AppText } from './AppText';
import { Button } from './Button';
import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';

import { useLocalizer } from '~/hooks/useLocalizer';
import { usePalette, useThemeScheme } from '~/hooks/usePalette';
import { useServices } from '~/hooks/useServices';
import { toCalendarDate } from '~/utils/calendarDate';

type Props = Omit<FieldProps, 'trailing'> & {
  /** A calendar date, `YYYY-MM-DD`. */
  value: string | null;
  minimumDate?: string;
  onChange(value: string): void;
  /** Makes the date optional. */
  onClear?(): void;
};

export function DateField({
  value,
  minimumDate,
  onChange,
  onClear,
  ...fieldProps
}: Props): ReactNode {
  const { t, language, formatDate } = useLocalizer();
  const { datePicker, getCurrentTime } = useServices();
  const palette = usePalette();
  const colorScheme = useThemeScheme();
  /** The date shown in the picker; null while the picker is closed. */
  const [pickerDate, setPickerDate] = useState<string | null>(null);
  const valueLabel = value ? formatDate(value) : t('common.choose');
  const closePicker = (): void => setPickerDate(null);

  function chooseDate(date: string): void {
    closePicker();
    onChange(date);
  }

  function renderPicker(date: string): ReactNode {
    const pickerProps = {
      value: date,
      minimumDate,
      language,
      colorScheme,
      accentColor: palette.accentText,
      onDismiss: closePicker,
    };
    if (datePicker.presentation === 'dialog')
      return <datePicker.Component {...pickerProps} onChange={chooseDate} />;
    return (
      <Sheet
        title={fieldProps.label}
        onClose={closePicker}
        footer={
          <Button
            variant="primary"
            label={t('common.actions.done')}
            onPress={() => chooseDate(date)}
          />
        }>
        <datePicker.Component {...pickerProps} onChange={setPickerDate} />
      </Sheet>
    );
  }

  return (
    <Field {...fieldProps}>
      <Touchable
        label={`${fieldProps.label}, ${valueLabel}`}
        disabled={fieldProps.disabled}
        onPress={() => setPickerDate(value ?? toCalendarDate(getCurrentTime()))}
        className="flex-1 flex-row items-center gap-2 px-3">
        <Icon name="calendar-outline" color="textMuted" />
        <AppText color={value ? 'text' : 'textMuted'} className="flex-1 py-2">
          {valueLabel}
        </AppText>
      </Touchable>
      {value && onClear ? (
        <IconButton
          icon="close"
          color="textMuted"
          label={`${t('common.actions.clear')}: ${fieldProps.label}`}
          onPress={onClear}
        />
      ) : null}
      {pickerDate ? renderPicker(pickerDate) : null}
    </Field>
  );
}
