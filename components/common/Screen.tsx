import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { AutosaveBanner } from './AutosaveBanner';
import { IconButton } from './IconButton';

import { useLocalizer } from '~/hooks/useLocalizer';
import { goBack } from '~/utils/navigation';

type Props = {
  title: string;
  /** Buttons or a badge at the right of the title. */
  actions?: ReactNode;
  children: ReactNode;
};

/** A page clear of the status bar and side cutouts; its content handles the bottom inset. */
export function SafeScreen({ children }: { children: ReactNode }): ReactNode {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}>
      {children}
    </View>
  );
}

/** A pushed screen, with a back button. */
export function Screen({
  title,
  subtitle,
  actions,
  children,
}: Props & { subtitle?: string }): ReactNode {
  const { t } = useLocalizer();
  return (
    <SafeScreen>
      <View className="min-h-16 flex-row items-center gap-1 px-1.5 py-1">
        <IconButton icon="chevron-left" label={t('common.actions.back')} onPress={goBack} />
        <View className="flex-1">
          <AppText role="heading" variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText
              variant="label"
              color="textMuted"
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {actions}
      </View>
      <AutosaveBanner />
      {children}
    </SafeScreen>
  );
}

/** A screen of the tab bar, with a large title. */
export function TabScreen({ title, actions, children }: Props): ReactNode {
  return (
    <SafeScreen>
      <View className="min-h-[72px] flex-row items-center gap-3 px-5 py-3">
        <AppText role="heading" variant="title" maxFontSizeMultiplier={1.4} className="flex-1">
          {title}
        </AppText>
        {actions}
      </View>
      <AutosaveBanner />
      {children}
    </SafeScreen>
  );
}
