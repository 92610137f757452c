import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import { AppText } from '~/components/common/AppText';
import { Badge } from '~/components/common/Badge';
import { Icon } from '~/components/common/Icon';
import { Touchable } from '~/components/common/Touchable';
import { isOverdue, type Receivable, sumAmountsDue } from '~/domain/receivables';
import { useCompactLayout } from '~/hooks/useCompactLayout';
import { useLocalizer } from '~/hooks/useLocalizer';
import { useToday } from '~/hooks/useToday';

/** A longer amount does not fit a narrow phone in the title size. */
const MAX_TITLE_AMOUNT_LENGTH = 13;
const CARD_CLASSES = 'flex-row items-center gap-2 rounded-2xl bg-accentTint p-4';

type Props = { title: string; receivables: Receivable[]; onPress?(): void };

/** The amounts due in each currency, with how many invoices are open and overdue. */
export function OwedSummary({ title, receivables, onPress }: Props): ReactNode {
  const { t, formatMoney } = useLocalizer();
  const isCompact = useCompactLayout();
  const today = useToday();
  const amountsDue = useMemo(() => sumAmountsDue(receivables), [receivables]);
  const amountTexts = amountsDue.map(({ amount, currency }) => formatMoney(amount, currency));
  const isLarge = amountTexts.length === 1 && amountTexts.join().length <= MAX_TITLE_AMOUNT_LENGTH;
  const overdueCount = receivables.filter((receivable) => isOverdue(receivable, today)).length;
  const overdueText = overdueCount > 0 && t('payments.owed.overdueCount', { count: overdueCount });
  const invoiceCountText = t('payments.owed.invoiceCount', { count: receivables.length });
  const label = [title, ...amountTexts, invoiceCountText, overdueText].filter(Boolean).join(', ');

  const content = (
    <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
      <View className="shrink">
        <AppText variant="label" color="textMuted">
          {title}
        </AppText>
        {amountTexts.map((amountText) => (
          <AppText
            key={amountText}
            variant={isLarge ? 'title' : 'heading'}
            isTabular
            maxFontSizeMultiplier={1.4}>
            {amountText}
          </AppText>
        ))}
      </View>
      <View className={isCompact ? 'flex-row flex-wrap items-center gap-2' : 'items-end gap-1'}>
        {overdueText ? <Badge tone="danger" label={overdueText} /> : null}
        <AppText variant="label" color="textMuted">
          {invoiceCountText}
        </AppText>
      </View>
    </View>
  );

  if (!onPress) {
    return (
      <View accessible role="group" aria-label={label} className={CARD_CLASSES}>
        {content}
      </View>
    );
  }
  return (
    <Touchable label={label} onPress={onPress} className={CARD_CLASSES}>
      {content}
      <Icon name="chevron-right" color="accentText" />
    </Touchable>
  );
}
