import { type ReactNode, useState } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { BusinessAvatar } from './BusinessAvatar';

import { Button } from '~/components/common/Button';
import { IconButton } from '~/components/common/IconButton';
import { PermissionDialog } from '~/components/common/PermissionDialog';
import type { ProfileInput } from '~/domain/businessProfile';
import { useAction } from '~/hooks/useAction';
import { useLocalizer } from '~/hooks/useLocalizer';
import { useServices } from '~/hooks/useServices';
import { pickLogo } from '~/services/businessProfileService';

export function LogoField({ control }: { control: Control<ProfileInput> }): ReactNode {
  const { t } = useLocalizer();
  const services = useServices();
  const name = useWatch({ control, name: 'name' });
  const { field } = useController({ control, name: 'logoUri' });
  const [isDenied, setIsDenied] = useState(false);

  const chooseLogo = useAction(async () => {
    const result = await pickLogo(services);
    setIsDenied(result.status === 'denied');
    if (result.status === 'picked') field.onChange(result.uri);
  });

  return (
    <View className="flex-row items-center gap-3 pt-1">
      <BusinessAvatar name={name} logoUri={field.value} />
      <View className="flex-1 items-start">
        <Button
          variant="text"
          label={t(field.value ? 'profile.logo.change' : 'profile.logo.add')}
          isPending={chooseLogo.isPending}
          onPress={chooseLogo.run}
        />
      </View>
      {field.value ? (
        <IconButton
          icon="trash-can-outline"
          label={t('profile.logo.remove')}
          onPress={() => field.onChange(null)}
        />
      ) : null}
      {isDenied && <PermissionDialog permission="library" onClose={() => setIsDenied(false)} />}
    </View>
  );
}
