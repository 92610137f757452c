import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NotFoundScreen } from '~/components/common/NotFoundScreen';
import { PreviewScreen } from '~/components/documents/PreviewScreen';
import { JobLoader } from '~/components/jobs/JobLoader';
import { documentKindSchema } from '~/types/generatedDocument';

export default function PreviewRoute(): ReactNode {
  const params = useLocalSearchParams<{ id: string; kind: string }>();
  const kind = documentKindSchema.safeParse(params.kind).data;
  if (!kind) return <NotFoundScreen />;
  return (
    <JobLoader jobId={params.id}>
      <PreviewScreen jobId={params.id} kind={kind} />
    </JobLoader>
  );
}
