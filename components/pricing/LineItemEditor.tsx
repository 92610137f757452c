import type { ReactNode } from 'react';

import { LineItemCard } from './LineItemCard';

import { assertLineItemCount, type LineItemActions, moveItem } from '~/domain/lineItems';
import type { LineItemFields } from '~/types/lineItem';

type Props = {
  items: LineItemFields[];
  currency: string;
  onChange(items: LineItemFields[]): void;
};

/** Edits line items that a form holds, such as a template's. */
export function LineItemEditor({ items, currency, onChange }: Props): ReactNode {
  const actions: LineItemActions = {
    add(fields) {
      assertLineItemCount(items.length + 1);
      onChange([...items, fields]);
    },
    update: (editedIndex, fields) =>
      onChange(items.map((item, index) => (index === editedIndex ? fields : item))),
    move: (index, offset) => onChange(moveItem(items, index, offset)),
    remove: (removedIndex) => onChange(items.filter((_, index) => index !== removedIndex)),
  };
  return <LineItemCard items={items} currency={currency} actions={actions} />;
}
