import type { Photo } from '~/types/photo';

export function buildReportPhoto(index: number, overrides: Partial<Photo> = {}): Photo {
  return {
    id: `photo-${index}`,
    jobId: 'job-1',
    filePath: `job-data/job-1/photos/photo-${index}.jpg`,
    thumbnailPath: `job-data/job-1/photos/photo-${index}-thumbnail.jpg`,
    width: 2048,
    height: 1536,
    includeInReport: true,
    caption: '',
    stage: 'none',
    takenAt: '2027-01-08T16:00:00.000Z',
    ...overrides,
  };
}
