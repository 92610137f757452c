import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Banner } from './Banner';
import { Button } from './Button';

import { useAction } from '~/hooks/useAction';
import { useAutosave } from '~/hooks/useAutosave';
import { useInterfaceState } from '~/hooks/useInterfaceState';
import { useLocalizer } from '~/hooks/useLocalizer';
import { getErrorText, UserError } from '~/utils/userError';

/** Shown while an automatic save has failed; the typed text stays pending until a retry works. */
export function AutosaveBanner(): ReactNode {
  const { t } = useLocalizer();
  const autosave = useAutosave();
  const failure = useInterfaceState((state) => state.autosaveFailure);
  const retry = useAction(autosave.flush);
  const isFocused = useIsFocused();
  if (!failure || !isFocused) return null;

  const cause = failure.error instanceof UserError ? ` ${getErrorText(t, failure.error)}` : '';
  return (
    <View className="px-5 pb-2">
      <Banner tone="danger" text={`${t('common.autosave.failed')}${cause}`}>
        <Button
          variant="dangerText"
          isSmall
          label={t('common.actions.retry')}
          isPending={retry.isPending}
          onPress={retry.run}
        />
      </Banner>
    </View>
  );
}
