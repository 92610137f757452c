import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';

import { AppText } from '~/components/common/AppText';
import { Badge } from '~/components/common/Badge';
import { Button } from '~/components/common/Button';
import { Touchable } from '~/components/common/Touchable';
import type { Tone } from '~/components/common/tones';
import { isPositive } from '~/domain/money';
import { countDaysUntilDue, type Receivable } from '~/domain/receivables';
import { useLocalizer } from '~/hooks/useLocalizer';
import type { Localizer } from '~/utils/localizer';
import { joinParts } from '~/utils/text';

type Props = {
  receivable: Receivable;
  today: string;
  onRecordPayment(receivable: Receivable): void;
  onRemind(receivable: Receivable): void;
};

function getDueBadge(
  receivable: Receivable,
  today: string,
  { t, formatDate }: Localizer
): { label: string; tone: Tone } {
  const dayCount = countDaysUntilDue(receivable, today);
  if (dayCount === null) {
    const date = formatDate(receivable.invoice.issueDate);
    return { label: t('payments.owed.issued', { date }), tone: 'neutral' };
  }
  if (dayCount < 0) {
    return { label: t('payments.owed.overdueDays', { count: -dayCount }), tone: 'danger' };
  }
  if (dayCount === 0) return { label: t('payments.owed.dueToday'), tone: 'warning' };
  return { label: t('payments.owed.dueInDays', { count: dayCount }), tone: 'info' };
}

export const ReceivableRow = memo(function ReceivableRow({
  receivable,
  today,
  onRecordPayment,
  onRemind,
}: Props): ReactNode {
  const localizer = useLocalizer();
  const { t, formatMoney } = localizer;
  const { job, invoice, amountDue } = receivable;
  const name = job.customerSnapshot.name || t('common.unnamedJob');
  const amountText = formatMoney(amountDue, job.currency);
  const dueBadge = getDueBadge(receivable, today, localizer);

  return (
    <View className="mb-3 rounded-2xl bg-card px-4">
      <Touchable
        label={[name, amountText, invoice.number, dueBadge.label].join(', ')}
        onPress={() => router.navigate(`/jobs/${job.id}?tab=pricing`)}
        className="gap-1 pb-3 pt-4">
        <View className="flex-row flex-wrap justify-end gap-x-3">
          <AppText variant="strong" numberOfLines={2} className="min-w-[45%] flex-1">
            {name}
          </AppText>
          <AppText variant="strong" isTabular>
            {amountText}
          </AppText>
        </View>
        <AppText variant="label" color="textMuted" numberOfLines={1}>
          {joinParts([invoice.number, job.serviceType])}
        </AppText>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1 pt-1">
          <Badge {...dueBadge} />
          {isPositive(job.amountPaid) && (
            <AppText variant="label" color="textMuted" isTabular className="shrink">
              {t('payments.owed.paidOfTotal', {
                paid: formatMoney(job.amountPaid, job.currency),
                total: formatMoney(invoice.total, job.currency),
              })}
            </AppText>
          )}
        </View>
      </Touchable>
      <Divider bold />
      <View className="flex-row flex-wrap gap-x-3">
        <Button
          variant="text"
          isSmall
          icon="cash-plus"
          label={t('payments.record')}
          accessibilityLabel={`${t('payments.record')}, ${name}, ${invoice.number}`}
          onPress={() => onRecordPayment(receivable)}
          className="grow"
        />
        <Button
          variant="text"
          isSmall
          icon="message-text-outline"
          label={t('payments.reminder.action')}
          accessibilityLabel={`${t('payments.reminder.action')}, ${name}, ${invoice.number}`}
          onPress={() => onRemind(receivable)}
          className="grow"
        />
      </View>
    </View>
  );
});
