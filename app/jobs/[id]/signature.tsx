import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NotFoundScreen } from '~/components/common/NotFoundScreen';
import { JobLoader } from '~/components/jobs/JobLoader';
import { SignatureScreen } from '~/components/signatures/SignatureScreen';
import { signatureKindSchema } from '~/types/signature';

export default function SignatureRoute(): ReactNode {
  const params = useLocalSearchParams<{ id: string; kind: string }>();
  const kind = signatureKindSchema.safeParse(params.kind).data;
  if (!kind) return <NotFoundScreen />;
  return (
    <JobLoader jobId={params.id}>
      <SignatureScreen jobId={params.id} kind={kind} />
    </JobLoader>
  );
}
