import { router } from 'expo-router';
import { memo, type ReactNode, useMemo } from 'react';

import { OwedSummary } from './OwedSummary';

import { findReceivables } from '~/domain/receivables';
import { useLocalizer } from '~/hooks/useLocalizer';
import { useFocusedJobs } from '~/hooks/useRecords';

/** Renders nothing when nothing is owed. */
export const ReceivablesCard = memo(function ReceivablesCard(): ReactNode {
  const { t } = useLocalizer();
  const jobs = useFocusedJobs();
  const receivables = useMemo(() => findReceivables(jobs), [jobs]);
  if (receivables.length === 0) return null;

  return (
    <OwedSummary
      title={t('payments.owed.title')}
      receivables={receivables}
      onPress={() => router.navigate('/receivables')}
    />
  );
});
