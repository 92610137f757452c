import type { ReactNode } from 'react';

import { Badge } from '~/components/common/Badge';
import { useLocalizer } from '~/hooks/useLocalizer';
import type { JobStatus } from '~/types/job';

const STATUS_TONES = { draft: 'neutral', active: 'info', completed: 'success' } as const;

export function JobStatusBadge({ status }: { status: JobStatus }): ReactNode {
  const { t } = useLocalizer();
  return <Badge label={t(`common.jobStatus.${status}`)} tone={STATUS_TONES[status]} />;
}
