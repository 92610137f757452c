import { Stack } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { SignatureForm } from './SignatureForm';

import { LanguageToggle } from '~/components/common/LanguageToggle';
import { Screen } from '~/components/common/Screen';
import { LocalizerContext, useLocalizer } from '~/hooks/useLocalizer';
import { useServices } from '~/hooks/useServices';
import type { SignatureKind } from '~/types/signature';
import { createLocalizer } from '~/utils/localizer';

/** The customer holds the phone here, so the screen can switch to their language. */
export function SignatureScreen({
  jobId,
  kind,
}: {
  jobId: string;
  kind: SignatureKind;
}): ReactNode {
  const { regionTag } = useServices().deviceLocale;
  const [language, setLanguage] = useState(useLocalizer().language);
  const localizer = useMemo(() => createLocalizer(language, regionTag), [language, regionTag]);

  return (
    <LocalizerContext value={localizer}>
      {/* A stroke to the right must not start the swipe back of iOS. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <Screen
        title={localizer.t('signature.title')}
        actions={
          <View className="pr-3.5">
            <LanguageToggle isNameOnly language={language} onChange={setLanguage} />
          </View>
        }>
        <SignatureForm jobId={jobId} kind={kind} />
      </Screen>
    </LocalizerContext>
  );
}
