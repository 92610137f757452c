import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useAction } from './useAction';
import { useAppStateChange } from './useAppStateChange';
import { useConfirmDeletion, useConfirmDiscard } from './useConfirm';
import { useLocalizer } from './useLocalizer';
import { useNotice } from './useNotice';

import { type DecimalSeparator, formatDecimalInput } from '~/domain/decimalInput';
import type { LineItemActions } from '~/domain/lineItems';
import { isPositive } from '~/domain/money';
import { createLineItemSchema } from '~/domain/pricingSchemas';
import type { LineItemFields } from '~/types/lineItem';

const BLANK_VALUES: LineItemFields = {
  kind: 'part',
  description: '',
  quantity: '1',
  unitPrice: '',
  isTaxable: true,
};

export type LineItemFormOptions = {
  items: LineItemFields[];
  /** Null for a new item. */
  initialIndex: number | null;
  actions: LineItemActions;
  onClose(): void;
};

type LineItemForm = {
  form: UseFormReturn<LineItemFields>;
  isNew: boolean;
  saveAndClose(): void;
  saveAndAddAnother(): void;
  requestClose(): void;
  requestDelete(): void;
};

function toFormValues(item: LineItemFields, decimalSeparator: DecimalSeparator): LineItemFields {
  const { kind, description, quantity, unitPrice, isTaxable } = item;
  return {
    kind,
    description,
    quantity: formatDecimalInput(quantity, { fieldType: 'quantity', decimalSeparator }),
    // Digits typed after "0.00" would be read as a fraction of a cent.
    unitPrice: isPositive(unitPrice)
      ? formatDecimalInput(unitPrice, { fieldType: 'unitPrice', decimalSeparator })
      : '',
    isTaxable,
  };
}

/** Valid edits to an existing item are saved on closing, and any valid item on backgrounding. */
export function useLineItemForm(options: LineItemFormOptions): LineItemForm {
  const { items, initialIndex, actions, onClose } = options;
  const { t, decimalSeparator } = useLocalizer();
  const confirmDeletion = useConfirmDeletion();
  const confirmDiscard = useConfirmDiscard();
  const { showSuccess, showError } = useNotice();
  const [index, setIndex] = useState(initialIndex);
  const item = index === null ? undefined : items[index];
  const isUnpriced = item !== undefined && !isPositive(item.unitPrice);
  const schema = useMemo(
    () => createLineItemSchema(decimalSeparator, { isPriceOptional: isUnpriced }),
    [decimalSeparator, isUnpriced]
  );
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: item ? toFormValues(item, decimalSeparator) : BLANK_VALUES,
  });
  const { isDirty } = form.formState;
  // One action for every button, so that no two of them can run at once.
  const { run } = useAction(async (task: () => Promise<void>) => task());

  async function saveItem(fields: LineItemFields): Promise<void> {
    if (index === null) await actions.add(fields);
    else if (isDirty) await actions.update(index, fields);
  }

  const saveAndClose = form.handleSubmit(async (fields) => {
    await saveItem(fields);
    onClose();
  });

  const saveAndAddAnother = form.handleSubmit(async (fields) => {
    await saveItem(fields);
    showSuccess(t('pricing.items.added'));
    form.reset({ ...BLANK_VALUES, kind: fields.kind }, { keepFieldsRef: true });
    form.setFocus('description');
  });

  async function requestClose(): Promise<void> {
    if (!isDirty) return onClose();
    if (item && (await form.trigger())) {
      // A save that fails must still leave a way out of the sheet.
      try {
        return await saveAndClose();
      } catch (error) {
        showError(error);
      }
    }
    if (await confirmDiscard()) onClose();
  }

  async function requestDelete(): Promise<void> {
    if (index === null || !item) return;
    const isConfirmed = await confirmDeletion({
      title: t('pricing.items.deleteTitle'),
      message: t('pricing.items.deleteMessage', { description: item.description }),
    });
    if (!isConfirmed) return;
    await actions.remove(index);
    onClose();
  }

  async function saveInBackground(): Promise<void> {
    const typedValues = form.getValues();
    const { data: fields } = schema.safeParse(typedValues);
    if (!isDirty || !fields) return;
    await saveItem(fields);
    setIndex(index ?? items.length);
    form.reset(typedValues, { keepFieldsRef: true });
  }

  useAppStateChange((appState) => {
    if (appState !== 'active') void run(saveInBackground);
  });

  return {
    form,
    isNew: index === null,
    saveAndClose: () => run(saveAndClose),
    saveAndAddAnother: () => run(saveAndAddAnother),
    requestClose: () => run(requestClose),
    requestDelete: () => run(requestDelete),
  };
}
