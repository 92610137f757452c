import { memo, type ReactNode } from 'react';

import { EntryRow } from '~/components/common/EntryRow';
import type { IconName } from '~/components/common/Icon';
import { calculateLineTotal } from '~/domain/pricing';
import { useLocalizer } from '~/hooks/useLocalizer';
import type { LineItemFields, LineItemKind } from '~/types/lineItem';
import { joinParts } from '~/utils/text';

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
      subtitle={joinParts(details)}
      amount={formatMoney(calculateLineTotal(item), currency)}
      onPress={onPress && (() => onPress(index))}
    />
  );
});
