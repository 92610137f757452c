import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { ProfileFields } from './ProfileFields';

import { Button } from '~/components/common/Button';
import { Screen } from '~/components/common/Screen';
import { ScreenBody } from '~/components/common/ScreenBody';
import { type ProfileInput, profileInputSchema } from '~/domain/businessProfile';
import { useAction } from '~/hooks/useAction';
import { useLeaveGuard } from '~/hooks/useLeaveGuard';
import { useLocalizer } from '~/hooks/useLocalizer';
import { useNotice } from '~/hooks/useNotice';
import { useProfile } from '~/hooks/useRecords';
import { useServices } from '~/hooks/useServices';
import { getLogoUri, saveProfile } from '~/services/businessProfileService';
import { goBack } from '~/utils/navigation';

export function ProfileScreen(): ReactNode {
  const { t, language } = useLocalizer();
  const services = useServices();
  const profile = useProfile();
  const { showSuccess } = useNotice();
  const { control, handleSubmit, formState } = useForm<ProfileInput>({
    resolver: zodResolver(profileInputSchema),
    mode: 'onTouched',
    defaultValues: { ...profile, logoUri: getLogoUri(services, profile) },
  });
  const { allowLeaving } = useLeaveGuard(formState.isDirty);

  const submit = useAction(() =>
    handleSubmit(async (input) => {
      await saveProfile(services, input, language);
      showSuccess(t('profile.saved'));
      allowLeaving();
      goBack();
    })()
  );

  return (
    <Screen title={t('profile.title')}>
      <ScreenBody
        footer={
          <Button
            variant="primary"
            label={t('common.actions.save')}
            isPending={submit.isPending}
            onPress={submit.run}
          />
        }>
        <ProfileFields control={control} />
      </ScreenBody>
    </Screen>
  );
}
