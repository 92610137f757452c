import { type ReactNode, useRef } from 'react';
import { FormProvider } from 'react-hook-form';
import { Keyboard, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { CustomerSection } from './CustomerSection';
import { InfoFooter } from './InfoFooter';
import { StatusHistory } from './StatusHistory';
import { WorkSection } from './WorkSection';

import { ScreenBody } from '~/components/common/ScreenBody';
import type { Requirement } from '~/domain/jobInfo';
import { useJobInfoForm } from '~/hooks/useJobInfoForm';

export function InfoTab({ jobId }: { jobId: string }): ReactNode {
  const { form, finishEditing } = useJobInfoForm(jobId);
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const workSectionOffsetRef = useRef(0);

  function jumpToField(requirement: Requirement): void {
    if (requirement === 'contact') {
      const isOnlyEmailInvalid =
        form.getFieldState('email').invalid && !form.getFieldState('phone').invalid;
      form.setFocus(isOnlyEmailInvalid ? 'email' : 'phone');
    } else if (requirement === 'trade') {
      // A picker cannot take the keyboard focus that scrolls the other fields into view.
      Keyboard.dismiss();
      scrollViewRef.current?.scrollTo({ y: workSectionOffsetRef.current });
    } else {
      form.setFocus(requirement);
    }
  }

  return (
    <FormProvider {...form}>
      <ScreenBody
        ref={scrollViewRef}
        footer={<InfoFooter jobId={jobId} control={form.control} onJumpToField={jumpToField} />}>
        <View className="-mt-3">
          <CustomerSection jobId={jobId} onFinishEditing={finishEditing} />
        </View>
        <View onLayout={(event) => (workSectionOffsetRef.current = event.nativeEvent.layout.y)}>
          <WorkSection jobId={jobId} onFinishEditing={finishEditing} />
        </View>
        <StatusHistory jobId={jobId} />
      </ScreenBody>
    </FormProvider>
  );
}
