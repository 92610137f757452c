import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from './AppText';
import { Backdrop } from './Backdrop';
import { Columns } from './Columns';
import { Overlay } from './Overlay';

type Props = {
  title: string;
  message: string;
  onClose(): void;
  /** One button, or two that get equal widths. */
  children: ReactNode;
};

/** For a yes-or-no question, `useConfirm` shows this dialog. */
export function Dialog({ title, message, onClose, children }: Props): ReactNode {
  return (
    <Overlay label={title} onRequestClose={onClose}>
      <View className="flex-1 items-center justify-center px-5 py-16">
        <Backdrop onPress={onClose} />
        <ScrollView
          className="w-full max-w-md shrink grow-0 rounded-2xl border border-divider bg-background"
          contentContainerClassName="gap-3 p-5">
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText color="textSecondary" className="pb-2">
            {message}
          </AppText>
          <Columns>{children}</Columns>
        </ScrollView>
      </View>
    </Overlay>
  );
}
