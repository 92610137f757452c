import type { ReactNode } from 'react';

import { CustomerSearchList } from './CustomerSearchList';

import { Sheet } from '~/components/common/Sheet';
import { useLocalizer } from '~/hooks/useLocalizer';
import type { Customer } from '~/types/customer';

type Props = { onSelect(customer: Customer): void; onClose(): void };

/** A choice calls `onSelect` and then `onClose`. */
export function CustomerPickerSheet({ onSelect, onClose }: Props): ReactNode {
  const { t } = useLocalizer();

  function selectCustomer(customer: Customer): void {
    onSelect(customer);
    onClose();
  }

  return (
    <Sheet title={t('customers.picker.title')} isFullHeight onClose={onClose}>
      <CustomerSearchList onSelect={selectCustomer} />
    </Sheet>
  );
}
