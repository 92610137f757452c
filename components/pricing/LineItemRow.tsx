import { memo, type ReactNode } from 'react';

import { EntryRow } from './EntryRow';

import type { IconName } from '~/components/common/Icon';
import { calculateLineTotal } from '~/domain/pricing';
import { useLocalizer } from '~/hooks/useLocalizer';
import type { LineItemFields, LineItemKind } from '~/types/lineItem';

export const LINE_ITEM_ICONS: Record<LineItemKind, IconName> = {
  part: 'cog-outline',
  material: 'package-variant-closed',
  labor: 'hammer-wrench',
};

type Props = {
  item: LineItemFields;
  index: number;
  currency: string;
  onPress?(index: number): void;
};

export const LineItemRow = memo(function LineItemRow({
  item,
  index,
  currency,
  onPress,
}: Props): ReactNode {
  const { t, formatDecimal, formatMoney } = useLocalizer();
  const details = [
    t(`common.lineItemKinds.${item.kind}`),
    `${formatDecimal(item.quantity)} × ${formatMoney(item.unitPrice, currency)}`,
    !item.isTaxable && t('pricing.items.notTaxed'),
  ];
  return (
    <EntryRow
      icon={LINE_ITEM_ICONS[item.kind]}
      title={item.description}
      subtitle={details.filter(Boolean).join(' · ')}
      amount={formatMoney(calculateLineTotal(item), currency)}
      onPress={onPress && (() => onPress(index))}
    />
  );
});
