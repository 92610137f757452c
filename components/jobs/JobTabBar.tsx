import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from '~/components/common/AppText';
import { Touchable } from '~/components/common/Touchable';
import { useLocalizer } from '~/hooks/useLocalizer';

export const JOB_TABS = ['info', 'notes', 'media', 'pricing', 'documents'] as const;
export type JobTab = (typeof JOB_TABS)[number];

type Props = { selectedTab: JobTab; onSelect(tab: JobTab): void };

export function JobTabBar({ selectedTab, onSelect }: Props): ReactNode {
  const { t } = useLocalizer();
  return (
    <View className="border-b border-divider">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow">
        <View role="tablist" className="grow flex-row px-2">
          {JOB_TABS.map((tab) => {
            const isSelected = tab === selectedTab;
            return (
              <Touchable
                key={tab}
                role="tab"
                label={t(`jobs.tabs.${tab}`)}
                aria-selected={isSelected}
                onPress={() => onSelect(tab)}
                className="grow items-center">
                <View
                  className={`grow justify-center border-b-[3px] px-0.5 pt-[3px] ${isSelected ? 'border-accent' : 'border-transparent'}`}>
                  <AppText variant="labelStrong" color={isSelected ? 'accentText' : 'textMuted'}>
                    {t(`jobs.tabs.${tab}`)}
                  </AppText>
                </View>
              </Touchable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}
