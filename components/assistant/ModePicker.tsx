import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '~/components/common/AppText';
import { Icon, type IconName } from '~/components/common/Icon';
import { Touchable } from '~/components/common/Touchable';
import { assistantRequestSchema } from '~/domain/assistantRequest';
import { useLocalizer } from '~/hooks/useLocalizer';
import { useServices } from '~/hooks/useServices';
import type { AssistantMode } from '~/services/assistant/assistantClient';

const MODE_ICONS: Record<AssistantMode, IconName> = {
  report: 'clipboard-text-outline',
  message: 'message-text-outline',
  improve: 'auto-fix',
  translate: 'translate',
};

type Props = { value: AssistantMode; onChange(mode: AssistantMode): void; disabled: boolean };

export function ModePicker({ value, onChange, disabled }: Props): ReactNode {
  const { t } = useLocalizer();
  const { haptics } = useServices();
  return (
    <View
      role="radiogroup"
      aria-label={t('assistant.modes.label')}
      className="flex-row flex-wrap gap-2">
      {assistantRequestSchema.shape.mode.options.map((mode) => {
        const isSelected = mode === value;
        const label = t(`assistant.modes.${mode}`);
        return (
          <Touchable
            key={mode}
            role="radio"
            label={label}
            aria-checked={isSelected}
            disabled={disabled}
            onPress={() => {
              haptics.playSelection();
              onChange(mode);
            }}
            className={`grow basis-2/5 rounded-xl border px-2.5 py-2 ${isSelected ? 'border-accentBorder bg-accentTint' : 'border-transparent bg-fill'}`}>
            <View className="min-h-10 grow flex-row items-center gap-2">
              <Icon
                name={isSelected ? 'check-circle' : MODE_ICONS[mode]}
                color={isSelected ? 'accentText' : 'textSecondary'}
              />
              <AppText variant="labelStrong" maxFontSizeMultiplier={1.3} className="flex-1">
                {label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
