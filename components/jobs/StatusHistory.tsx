import type { ReactNode } from 'react';

import { RowGroup } from '~/components/common/Card';
import { ListRow } from '~/components/common/ListRow';
import { Section } from '~/components/common/Section';
import { useLocalizer } from '~/hooks/useLocalizer';
import { useJobDetails } from '~/hooks/useRecords';
import type { StatusEvent } from '~/types/statusEvent';

function getEventKind({ from, to }: StatusEvent): keyof typeof EVENT_ICONS {
  if (to === 'draft') return 'created';
  if (to === 'completed') return 'completed';
  return from === 'completed' ? 'reopened' : 'activated';
}

const EVENT_ICONS = {
  created: 'file-outline',
  activated: 'play-outline',
  completed: 'check',
  reopened: 'restore',
} as const;

export function StatusHistory({ jobId }: { jobId: string }): ReactNode {
  const { t, formatDateTime } = useLocalizer();
  const statusEvents = useJobDetails(jobId, (details) => details.statusEvents);
  return (
    <Section title={t('jobs.info.history')}>
      <RowGroup>
        {[...statusEvents].reverse().map((event) => {
          const kind = getEventKind(event);
          return (
            <ListRow
              key={event.id}
              icon={EVENT_ICONS[kind]}
              title={t(`jobs.history.${kind}`)}
              subtitle={formatDateTime(event.at)}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
