import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { SavedDocumentScreen } from '~/components/documents/SavedDocumentScreen';
import { JobLoader } from '~/components/jobs/JobLoader';

export default function SavedDocumentRoute(): ReactNode {
  const { id, documentId } = useLocalSearchParams<{ id: string; documentId: string }>();
  return (
    <JobLoader jobId={id}>
      <SavedDocumentScreen jobId={id} documentId={documentId} />
    </JobLoader>
  );
}
