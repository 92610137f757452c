import type { ReactNode } from 'react';

import { LINE_ITEM_ICONS } from './LineItemRow';

import { RowGroup } from '~/components/common/Card';
import { EntryRow } from '~/components/common/EntryRow';
import { Section } from '~/components/common/Section';
import { findPriceSuggestions } from '~/domain/priceHistory';
import { useLocalizer } from '~/hooks/useLocalizer';
import { useRecords } from '~/hooks/useRecords';
import type { PriceEntry } from '~/types/priceEntry';
import { joinParts } from '~/utils/text';

type Props = { query: string; currency: string; onSelect(entry: PriceEntry): void };

export function PriceSuggestions({ query, currency, onSelect }: Props): ReactNode {
  const { t, formatMoney } = useLocalizer();
  const priceHistory = useRecords((records) => records.priceHistory);
  const suggestions = findPriceSuggestions(priceHistory, query, currency);
  if (suggestions.length === 0) return null;

  return (
    <Section title={t('pricing.items.suggestions')} isQuiet>
      <RowGroup>
        {suggestions.map((entry) => (
          <EntryRow
            key={entry.description}
            icon={LINE_ITEM_ICONS[entry.kind]}
            title={entry.description}
            subtitle={joinParts([
              t(`common.lineItemKinds.${entry.kind}`),
              !entry.isTaxable && t('pricing.items.notTaxed'),
            ])}
            amount={formatMoney(entry.unitPrice, currency)}
            onPress={() => onSelect(entry)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
