import type { ReactNode } from 'react';

import { CustomerSearchList } from './CustomerSearchList';

import { EmptyState } from '~/components/common/EmptyState';
import { Sheet } from '~/components/common/Sheet';
import { useLocalizer } from '~/hooks/useLocalizer';
import { useRecords } from '~/hooks/useRecords';
import type { Customer } from '~/types/customer';

type Props = { onSelect(customer: Customer): void; onClose(): void };

/** A choice calls `onSelect` and then `onClose`. */
export function CustomerPickerSheet({ onSelect, onClose }: Props): ReactNode {
  const { t } = useLocalizer();
  const hasCustomers = useRecords(({ customers }) => customers.length > 0);

  function selectCustomer(customer: Customer): void {
    onSelect(customer);
    onClose();
  }

  return (
    <Sheet title={t('customers.picker.title')} isFullHeight={hasCustomers} onClose={onClose}>
      {hasCustomers ? (
        <CustomerSearchList onSelect={selectCustomer} />
      ) : (
        <EmptyState
          icon="account-multiple-outline"
          title={t('customers.empty.title')}
          message={t('customers.picker.emptyMessage')}
        />
      )}
    </Sheet>
  );
}
