import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { JobStatusBadge } from './JobStatusBadge';

import { AppText } from '~/components/common/AppText';
import { Badge } from '~/components/common/Badge';
import { Touchable } from '~/components/common/Touchable';
import { PaymentBadge } from '~/components/payments/PaymentBadge';
import { findUnmetRequirements, getJobInfo } from '~/domain/jobInfo';
import { getJobListDate } from '~/domain/jobList';
import { getJobPaymentStatus } from '~/domain/jobSummary';
import { useLocalizer } from '~/hooks/useLocalizer';
import { useRelativeDate } from '~/hooks/useRelativeDate';
import type { Job } from '~/types/job';
import { joinParts } from '~/utils/text';

export const JobRow = memo(function JobRow({ job }: { job: Job }): ReactNode {
  const { t, formatMoney } = useLocalizer();
  const formatRelativeDate = useRelativeDate();
  const name = job.customerSnapshot.name || t('common.unnamedJob');
  const summary = joinParts([job.serviceType, job.customerSnapshot.street]);
  const total = formatMoney(job.total, job.currency);
  const date = formatRelativeDate(getJobListDate(job));
  const missingCount = job.status === 'draft' ? findUnmetRequirements(getJobInfo(job)).length : 0;
  const missingLabel = missingCount > 0 ? t('jobs.missingFields', { count: missingCount }) : null;
  const paymentStatus = missingLabel ? null : getJobPaymentStatus(job);
  const spokenParts = [
    name,
    summary,
    total,
    date,
    missingLabel,
    paymentStatus && t(`common.paymentStatus.${paymentStatus}`),
    t(`common.jobStatus.${job.status}`),
  ];

  return (
    <Touchable
      label={spokenParts.filter(Boolean).join(', ')}
      onPress={() => router.navigate(`/jobs/${job.id}`)}
      className="gap-1 rounded-2xl bg-card p-4">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <AppText
          variant="strong"
          color={job.customerSnapshot.name ? 'text' : 'textMuted'}
          numberOfLines={2}
          className="min-w-[40%] flex-1">
          {name}
        </AppText>
        <AppText variant="strong" isTabular>
          {total}
        </AppText>
      </View>
      {summary ? (
        <AppText variant="label" color="textMuted" numberOfLines={1}>
          {summary}
        </AppText>
      ) : null}
      <View className="flex-row flex-wrap items-center gap-1.5 pt-0.5">
        <AppText variant="label" color="textMuted" className="grow">
          {date}
        </AppText>
        {missingLabel ? <Badge label={missingLabel} tone="warning" /> : null}
        {paymentStatus ? <PaymentBadge status={paymentStatus} /> : null}
        <JobStatusBadge status={job.status} />
      </View>
    </Touchable>
  );
});
