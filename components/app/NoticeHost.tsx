import type { ReactNode } from 'react';
import { View } from 'react-native';
import FlashMessage, { type MessageComponentProps } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '~/components/common/AppText';
import { type Tone, TONES } from '~/components/common/Badge';
import { Icon } from '~/components/common/Icon';

function NoticeCard({ message }: MessageComponentProps): ReactNode {
  const { top } = useSafeAreaInsets();
  const tone = TONES[message.type as Tone];
  return (
    <View
      role="alert"
      style={{ marginTop: top + 8 }}
      className={`flex-row items-center gap-2 rounded-2xl border border-divider p-3 ${tone.classes}`}>
      <Icon name={tone.icon} color={tone.color} />
      <AppText variant="labelStrong" className="shrink">
        {message.message}
      </AppText>
    </View>
  );
}

export function NoticeHost(): ReactNode {
  // The sides stay free, so that the back and menu buttons remain reachable under a notice.
  return (
    <View pointerEvents="box-none" className="absolute inset-x-14 inset-y-0">
      <FlashMessage position="top" MessageComponent={NoticeCard} />
    </View>
  );
}
