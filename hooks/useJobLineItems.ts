import { useMemo } from 'react';

import { useJobDetails } from './useRecords';
import { useServices } from './useServices';

import type { LineItemActions } from '~/domain/lineItems';
import {
  addLineItem,
  deleteLineItem,
  moveLineItem,
  updateLineItem,
} from '~/services/pricingService';
import type { LineItem } from '~/types/lineItem';

export function useJobLineItems(jobId: string): { items: LineItem[]; actions: LineItemActions } {
  const services = useServices();
  const items = useJobDetails(jobId, (details) => details.lineItems);

  return useMemo(() => {
    function getItemId(index: number): string {
      const item = items[index];
      if (!item) throw new RangeError(`Job ${jobId} has no line item at index ${index}`);
      return item.id;
    }

    const actions: LineItemActions = {
      add: (fields) => addLineItem(services, jobId, fields),
      update: (index, fields) => updateLineItem(services, jobId, getItemId(index), fields),
      move: (index, offset) => moveLineItem(services, jobId, getItemId(index), offset),
      remove: (index) => deleteLineItem(services, jobId, getItemId(index)),
    };
    return { items, actions };
  }, [services, jobId, items]);
}
