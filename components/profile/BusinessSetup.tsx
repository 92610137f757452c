import { zodResolver } from '@hookform/resolvers/zod';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';

import { ProfileFields } from './ProfileFields';

import { RestoreBackupButton } from '~/components/backup/RestoreBackupButton';
import { AppText } from '~/components/common/AppText';
import { Button } from '~/components/common/Button';
import { SafeScreen } from '~/components/common/Screen';
import { ScreenBody } from '~/components/common/ScreenBody';
import { SegmentedControl } from '~/components/common/SegmentedControl';
import { CARD_RADIUS } from '~/constants/theme';
import { type ProfileInput, profileInputSchema } from '~/domain/businessProfile';
import { useAction } from '~/hooks/useAction';
import { useLocalizer } from '~/hooks/useLocalizer';
import { useUpdatePreferences } from '~/hooks/usePreferences';
import { useServices } from '~/hooks/useServices';
import { saveProfile } from '~/services/businessProfileService';
import { type Language } from '~/types/preferences';
import { getLanguageOptions } from '~/utils/languages';

const APP_ICON_STYLE = { width: 56, height: 56, borderRadius: CARD_RADIUS };

/** The first launch: shown in place of the navigator until a profile exists. */
export function BusinessSetup(): ReactNode {
  const { t, language } = useLocalizer();
  const services = useServices();
  const updatePreferences = useUpdatePreferences();
  const { control, handleSubmit } = useForm<ProfileInput>({
    resolver: zodResolver(profileInputSchema),
    mode: 'onTouched',
    defaultValues: {
      name: '',
      tradeLine: '',
      address: '',
      phone: '',
      email: '',
      taxId: '',
      licenseNumber: '',
      logoUri: null,
      currency: services.deviceLocale.currencyCode ?? 'USD',
    },
  });

  const changeLanguage = useAction((newLanguage: Language) =>
    updatePreferences({ language: newLanguage })
  );
  const submit = useAction(() => handleSubmit((input) => saveProfile(services, input, language))());

  return (
    <SafeScreen>
      <ScreenBody
        footer={
          <Button
            variant="primary"
            label={t('profile.onboarding.continue')}
            isPending={submit.isPending}
            onPress={submit.run}
          />
        }>
        <View className="flex-row flex-wrap items-center justify-between gap-3 pt-2">
          <Image
            source={require('~/assets/images/icon.png')}
            accessibilityLabel="Faena"
            style={APP_ICON_STYLE}
          />
          <View className="min-w-48">
            <SegmentedControl
              label={t('settings.language')}
              segments={getLanguageOptions(t)}
              value={language}
              onChange={changeLanguage.run}
            />
          </View>
        </View>
        <AppText role="heading" variant="title" className="pt-2">
          {t('profile.onboarding.title')}
        </AppText>
        <AppText color="textMuted">{t('profile.onboarding.message')}</AppText>
        <RestoreBackupButton />
        <ProfileFields control={control} isOnboarding />
      </ScreenBody>
    </SafeScreen>
  );
}
