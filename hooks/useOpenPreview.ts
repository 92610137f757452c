import { useRouter } from 'expo-router';

import type { DocumentKind } from '~/types/generatedDocument';

/** The preview saves the job's pending edits and explains any missing requirement itself. */
export function useOpenPreview(): (jobId: string, kind: DocumentKind) => void {
  const router = useRouter();
  // Unlike push, navigate opens one screen when it is called twice with the same route.
  return (jobId, kind) => router.navigate(`/jobs/${jobId}/preview?kind=${kind}`);
}
