import type { ReactNode } from 'react';

import { AppText } from '~/components/common/AppText';
import { RowGroup } from '~/components/common/Card';
import type { IconName } from '~/components/common/Icon';
import { ListRow } from '~/components/common/ListRow';
import { isPositive, sumAmounts } from '~/domain/money';
import { calculateLineTotal } from '~/domain/pricing';
import { getTradeLabel, isListedTrade, type Trade } from '~/domain/trades';
import { useLocalizer } from '~/hooks/useLocalizer';
import { useProfile, useRecords } from '~/hooks/useRecords';
import type { Template } from '~/types/template';
import { joinParts } from '~/utils/text';

const TRADE_ICONS: Record<Trade, IconName> = {
  plumbing: 'water-outline',
  hvac: 'air-conditioner',
  electrical: 'flash-outline',
  appliance: 'washing-machine',
  handyman: 'toolbox-outline',
  carpentry: 'hand-saw',
  painting: 'format-paint',
  roofing: 'home-roof',
  landscaping: 'tree-outline',
  cleaning: 'spray-bottle',
};

function TemplateRow({ template, onPress }: { template: Template; onPress(): void }): ReactNode {
  const { t, formatMoney } = useLocalizer();
  const { currency } = useProfile();
  const { name, trade, lineItems } = template;
  const subtotal = sumAmounts(lineItems.map(calculateLineTotal));
  const priceText = isPositive(subtotal)
    ? formatMoney(subtotal, currency)
    : t('templates.needsPrices');

  return (
    <ListRow
      icon={isListedTrade(trade) ? TRADE_ICONS[trade] : 'wrench-outline'}
      title={name}
      subtitle={joinParts([getTradeLabel(t, trade), lineItems.length > 0 && priceText])}
      onPress={onPress}
    />
  );
}

/** Does not scroll by itself; it goes inside a sheet or a `ScreenBody`. */
export function TemplatePickerList({
  onSelect,
}: {
  onSelect(template: Template): void;
}): ReactNode {
  const { t } = useLocalizer();
  const templates = useRecords((records) => records.templates);
  if (templates.length === 0) {
    return <AppText color="textMuted">{t('templates.empty.pickerMessage')}</AppText>;
  }
  return (
    <RowGroup>
      {templates.map((template) => (
        <TemplateRow key={template.id} template={template} onPress={() => onSelect(template)} />
      ))}
    </RowGroup>
  );
}
