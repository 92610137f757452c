import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { JobLoader } from '~/components/jobs/JobLoader';
import { PhotoScreen } from '~/components/media/PhotoScreen';

export default function PhotoRoute(): ReactNode {
  const { id, photoId } = useLocalSearchParams<{ id: string; photoId: string }>();
  return (
    <JobLoader jobId={id}>
      <PhotoScreen jobId={id} initialPhotoId={photoId} />
    </JobLoader>
  );
}
