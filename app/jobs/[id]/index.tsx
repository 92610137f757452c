import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { JobLoader } from '~/components/jobs/JobLoader';
import { JobScreen } from '~/components/jobs/JobScreen';

export default function JobRoute(): ReactNode {
  const { id, tab } = useLocalSearchParams<{ id: string; tab?: string }>();
  return (
    <JobLoader key={id} jobId={id}>
      <JobScreen jobId={id} tab={tab} />
    </JobLoader>
  );
}
