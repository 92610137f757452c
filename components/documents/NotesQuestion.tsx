import type { ReactNode } from 'react';

import { AppText } from '~/components/common/AppText';
import { Button } from '~/components/common/Button';
import { Card } from '~/components/common/Card';
import { Columns } from '~/components/common/Columns';
import { ScreenBody } from '~/components/common/ScreenBody';
import { useAction } from '~/hooks/useAction';
import { useLocalizer } from '~/hooks/useLocalizer';
import { useJobDetails } from '~/hooks/useRecords';
import { useServices } from '~/hooks/useServices';
import { setIncludeNotesInReport } from '~/services/documentService';

export function NotesQuestion({ jobId }: { jobId: string }): ReactNode {
  const { t } = useLocalizer();
  const services = useServices();
  const notes = useJobDetails(jobId, ({ job }) => job.notes);
  const answer = useAction((includesNotes: boolean) =>
    setIncludeNotesInReport(services, jobId, includesNotes)
  );

  return (
    <ScreenBody
      footer={
        <Columns>
          <Button label={t('documents.notes.exclude')} onPress={() => answer.run(false)} />
          <Button label={t('documents.notes.include')} onPress={() => answer.run(true)} />
        </Columns>
      }>
      <AppText role="heading" variant="subtitle">
        {t('documents.notes.question')}
      </AppText>
      <AppText color="textMuted">{t('documents.notes.explanation')}</AppText>
      <Card>
        <AppText>{notes.trim()}</AppText>
      </Card>
    </ScreenBody>
  );
}
