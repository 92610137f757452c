import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';

import { Icon } from './Icon';
import { IconButton } from './IconButton';

import { useLocalizer } from '~/hooks/useLocalizer';
import { usePalette } from '~/hooks/usePalette';

type Props = { label: string; value: string; onChangeText(text: string): void };

export function SearchField({ label, value, onChangeText }: Props): ReactNode {
  const { t } = useLocalizer();
  const palette = usePalette();
  return (
    <View className="flex-row items-center rounded-xl bg-fill pl-3">
      <Icon name="magnify" color="textMuted" size={24} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.textMuted}
        cursorColor={palette.accentText}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={1.5}
        className="min-h-12 min-w-0 flex-1 px-2 font-regular text-[16px] text-text outline-none"
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          color="textMuted"
          label={t('common.actions.clear')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}
