import type { ReactNode } from 'react';
import { View } from 'react-native';

import { LineItemFormFields } from './LineItemFormFields';

import { Button } from '~/components/common/Button';
import { Sheet } from '~/components/common/Sheet';
import { type LineItemFormOptions, useLineItemForm } from '~/hooks/useLineItemForm';
import { useLocalizer } from '~/hooks/useLocalizer';

export function LineItemSheet({
  currency,
  ...formOptions
}: LineItemFormOptions & { currency: string }): ReactNode {
  const { t } = useLocalizer();
  const { form, isNew, saveAndClose, saveAndAddAnother, requestClose, requestDelete } =
    useLineItemForm(formOptions);

  return (
    <Sheet
      title={t(isNew ? 'pricing.items.newTitle' : 'pricing.items.editTitle')}
      onClose={requestClose}
      footer={
        <View className="flex-row gap-3">
          {isNew ? (
            <Button
              label={t('pricing.items.saveAndAdd')}
              onPress={saveAndAddAnother}
              className="flex-1"
            />
          ) : (
            <Button
              variant="dangerText"
              icon="trash-can-outline"
              label={t('common.actions.delete')}
              onPress={requestDelete}
              className="flex-1"
            />
          )}
          <Button
            variant="primary"
            label={t('common.actions.save')}
            onPress={saveAndClose}
            className="flex-1"
          />
        </View>
      }>
      <LineItemFormFields form={form} currency={currency} isNew={isNew} />
    </Sheet>
  );
}
