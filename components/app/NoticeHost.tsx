import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import FlashMessage, { hideMessage, type MessageComponentProps } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '~/components/common/AppText';
import { Icon } from '~/components/common/Icon';
import { type Tone, TONES } from '~/components/common/tones';

function NoticeCard({ message }: MessageComponentProps): ReactNode {
  const { top } = useSafeAreaInsets();
  const tone = TONES[message.type as Tone];
  // A confirmation is short, and leaves the back and menu buttons beside it reachable.
  const marginClass = message.type === 'success' ? 'mx-14' : 'mx-3';
  return (
    <Pressable
      onPress={() => hideMessage()}
      role="alert"
      style={{ marginTop: top + 8 }}
      className={`flex-row items-center gap-2 rounded-2xl border border-divider p-3 ${marginClass} ${tone.classes}`}>
      <Icon name={tone.icon} color={tone.color} />
      <AppText variant="labelStrong" className="shrink">
        {message.message}
      </AppText>
    </Pressable>
  );
}

export function NoticeHost(): ReactNode {
  return <FlashMessage position="top" MessageComponent={NoticeCard} />;
}
