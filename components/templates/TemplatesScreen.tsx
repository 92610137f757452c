import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { TemplatePickerList } from './TemplatePickerList';

import { AppText } from '~/components/common/AppText';
import { Button } from '~/components/common/Button';
import { EmptyState } from '~/components/common/EmptyState';
import { Screen } from '~/components/common/Screen';
import { ScreenBody } from '~/components/common/ScreenBody';
import { useAction } from '~/hooks/useAction';
import { useLocalizer } from '~/hooks/useLocalizer';
import { useRecords } from '~/hooks/useRecords';
import { useServices } from '~/hooks/useServices';
import { addStarterTemplates } from '~/services/templateService';

export function TemplatesScreen(): ReactNode {
  const { t, language } = useLocalizer();
  const services = useServices();
  const hasTemplates = useRecords(({ templates }) => templates.length > 0);
  const addStarters = useAction(() => addStarterTemplates(services, language));
  const addButton = (
    <Button
      variant="primary"
      icon="plus"
      label={t('templates.add')}
      onPress={() => router.navigate('/templates/add')}
    />
  );

  return (
    <Screen title={t('templates.title')}>
      {hasTemplates ? (
        <ScreenBody footer={addButton}>
          <AppText color="textMuted">{t('templates.intro')}</AppText>
          <TemplatePickerList onSelect={({ id }) => router.navigate(`/templates/${id}/edit`)} />
        </ScreenBody>
      ) : (
        <ScreenBody>
          <EmptyState
            icon="text-box-multiple-outline"
            title={t('templates.empty.title')}
            message={t('templates.empty.message')}>
            {addButton}
            <Button
              label={t('templates.empty.addStarters')}
              isPending={addStarters.isPending}
              onPress={addStarters.run}
            />
          </EmptyState>
        </ScreenBody>
      )}
    </Screen>
  );
}
