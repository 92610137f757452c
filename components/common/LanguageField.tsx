import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { SegmentedControl } from './SegmentedControl';

import { useLocalizer } from '~/hooks/useLocalizer';
import { type Language } from '~/types/preferences';
import { getLanguageOptions } from '~/utils/languages';

type Props = {
  label: string;
  value: Language;
  onChange(language: Language): void;
  disabled?: boolean;
};

export function LanguageField(props: Props): ReactNode {
  const { t } = useLocalizer();
  return (
    <View className="gap-1">
      <AppText variant="label" color="textMuted" aria-hidden>
        {props.label}
      </AppText>
      <SegmentedControl<Language> {...props} segments={getLanguageOptions(t)} />
    </View>
  );
}
