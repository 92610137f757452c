import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

type Props = {
  title: string;
  /** A small text button or a count, at the right of the title. */
  action?: ReactNode;
  /** A muted label, as over a group of settings, in place of a heading. */
  isQuiet?: boolean;
  children: ReactNode;
};

export function Section({ title, action, isQuiet, children }: Props): ReactNode {
  return (
    <View className={isQuiet ? 'gap-2' : ''}>
      <View
        className={`flex-row flex-wrap content-center items-center justify-between gap-x-3 ${isQuiet ? '' : 'min-h-12'}`}>
        <AppText
          role="heading"
          variant={isQuiet ? 'label' : 'heading'}
          color={isQuiet ? 'textMuted' : 'text'}
          className="shrink">
          {title}
        </AppText>
        {action}
      </View>
      <View className="gap-3">{children}</View>
    </View>
  );
}
