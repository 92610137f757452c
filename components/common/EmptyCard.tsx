import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

type Props = { icon: IconName; title: string; message: string };

/** An empty state that is small enough for two of them to share the tab. */
export function EmptyCard({ icon, title, message }: Props): ReactNode {
  return (
    <Card className="flex-row items-center">
      <IconTile icon={icon} />
      <View className="flex-1">
        <AppText variant="strong">{title}</AppText>
        <AppText variant="label" color="textMuted">
          {message}
        </AppText>
      </View>
    </Card>
  );
}
