import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OwedSummary } from './OwedSummary';
import { PaymentSheet } from './PaymentSheet';
import { PeriodTile } from './PeriodTile';
import { ReceivableRow } from './ReceivableRow';
import { ReminderSheet } from './ReminderSheet';

import { AppText } from '~/components/common/AppText';
import { Button } from '~/components/common/Button';
import { EmptyState } from '~/components/common/EmptyState';
import { Screen } from '~/components/common/Screen';
import { GUTTER } from '~/constants/theme';
import { findLatestDocument } from '~/domain/jobSummary';
import { findReceivables, type Receivable, sortByDueDate } from '~/domain/receivables';
import { useAction } from '~/hooks/useAction';
import { useLocalizer } from '~/hooks/useLocalizer';
import { useFocusedJobs } from '~/hooks/useRecords';
import { useServices } from '~/hooks/useServices';
import { useToday } from '~/hooks/useToday';
import type { Language } from '~/types/preferences';
import { goBack } from '~/utils/navigation';

export function ReceivablesScreen(): ReactNode {
  const { t, language } = useLocalizer();
  const { repository } = useServices();
  const { bottom } = useSafeAreaInsets();
  const today = useToday();
  const jobs = useFocusedJobs();
  const receivables = useMemo(() => sortByDueDate(findReceivables(jobs)), [jobs]);
  const [paidReceivable, setPaidReceivable] = useState<Receivable | null>(null);
  const [reminder, setReminder] = useState<{
    receivable: Receivable;
    invoiceLanguage: Language;
  } | null>(null);
  const openReminder = useAction(async (receivable: Receivable) => {
    const { documents } = await repository.readJobDetails(receivable.job.id);
    setReminder({
      receivable,
      invoiceLanguage: findLatestDocument(documents, 'invoice')?.language ?? language,
    });
  });
  const hasReceivables = receivables.length > 0;
  const month = today.slice(0, 'YYYY-MM'.length);
  const year = today.slice(0, 'YYYY'.length);

  const header = (
    <View className="gap-3 pb-3 pt-1">
      {hasReceivables && <OwedSummary title={t('payments.owed.title')} receivables={receivables} />}
      <View className="flex-row flex-wrap gap-3">
        <PeriodTile title={t('payments.owed.thisMonth')} jobs={jobs} period={month} />
        <PeriodTile title={t('payments.owed.thisYear')} jobs={jobs} period={year} />
      </View>
      {hasReceivables && (
        <AppText role="heading" variant="heading" className="pt-2">
          {t('payments.owed.listTitle')}
        </AppText>
      )}
    </View>
  );

  return (
    <Screen title={t('payments.owed.screenTitle')}>
      <FlashList
        data={receivables}
        keyExtractor={({ job }) => job.id}
        contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: bottom + GUTTER }}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState
            icon="check-all"
            title={t('payments.owed.emptyTitle')}
            message={t('payments.owed.emptyMessage')}>
            <Button label={t('payments.owed.emptyAction')} onPress={goBack} />
          </EmptyState>
        }
        renderItem={({ item }) => (
          <ReceivableRow
            receivable={item}
            today={today}
            onRecordPayment={setPaidReceivable}
            onRemind={openReminder.run}
          />
        )}
      />
      {paidReceivable && (
        <PaymentSheet
          target={{ job: paidReceivable.job, total: paidReceivable.invoice.total }}
          onClose={() => setPaidReceivable(null)}
        />
      )}
      {reminder && <ReminderSheet {...reminder} today={today} onClose={() => setReminder(null)} />}
    </Screen>
  );
}
