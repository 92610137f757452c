import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '~/components/common/AppText';
import { Card } from '~/components/common/Card';
import type { IconName } from '~/components/common/Icon';
import { IconTile } from '~/components/common/IconTile';

type Props = { icon: IconName; title: string; message: string };

/** An empty state that is small enough for two of them to share the tab. */
export function EmptyMediaCard({ icon, title, message }: Props): ReactNode {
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
