import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { JobLoader } from '~/components/common/JobLoader';
import { SavedDocumentScreen } from '~/components/documents/SavedDocumentScreen';

export default function SavedDocumentRoute(): ReactNode {
  const { id, documentId } = useLocalSearchParams<{ id: string; documentId: string }>();
  return (
    <JobLoader jobId={id}>
      <SavedDocumentScreen jobId={id} documentId={documentId} />
    </JobLoader>
  );
}
