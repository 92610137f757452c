import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '~/components/common/AppText';
import { SegmentedControl } from '~/components/common/SegmentedControl';
import { useLocalizer } from '~/hooks/useLocalizer';
import { type Language, languageSchema } from '~/types/preferences';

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
      <SegmentedControl<Language>
        {...props}
        segments={languageSchema.options.map((value) => ({
          value,
          label: t(`common.languages.${value}`),
        }))}
      />
    </View>
  );
}
