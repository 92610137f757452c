import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { RowGroup } from '~/components/common/Card';
import { IconButton } from '~/components/common/IconButton';
import { ListRow } from '~/components/common/ListRow';
import { Sheet } from '~/components/common/Sheet';
import { SaveTemplateSheet } from '~/components/templates/SaveTemplateSheet';
import { useAction } from '~/hooks/useAction';
import { useAutosave, useRequireSavedJob } from '~/hooks/useAutosave';
import { useDeleteJob } from '~/hooks/useDeleteJob';
import { useLocalizer } from '~/hooks/useLocalizer';
import { useNotice } from '~/hooks/useNotice';
import { useServices } from '~/hooks/useServices';
import { duplicateJob } from '~/services/jobCreationService';

export function JobMenu({ jobId, onDeleted }: { jobId: string; onDeleted(): void }): ReactNode {
  const { t } = useLocalizer();
  const services = useServices();
  const autosave = useAutosave();
  const requireSavedJob = useRequireSavedJob();
  const { showSuccess } = useNotice();
  const [openSheet, setOpenSheet] = useState<'menu' | 'template' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const openMenu = useAction(async () => {
    await autosave.flush();
    setOpenSheet('menu');
  });

  const duplicate = useAction(async () => {
    closeSheet();
    await requireSavedJob(jobId);
    router.replace(`/jobs/${await duplicateJob(services, jobId)}`);
    showSuccess(t('jobs.menu.duplicated'));
  });

  const deletion = useDeleteJob(jobId, onDeleted);

  return (
    <>
      <IconButton icon="dots-vertical" label={t('common.actions.more')} onPress={openMenu.run} />
      {openSheet === 'menu' && (
        <Sheet title={t('jobs.job')} onClose={closeSheet}>
          <RowGroup>
            <ListRow
              icon="content-copy"
              title={t('jobs.menu.duplicate')}
              trailing={null}
              onPress={duplicate.run}
            />
            <ListRow
              icon="text-box-plus-outline"
              title={t('jobs.menu.saveAsTemplate')}
              trailing={null}
              onPress={() => setOpenSheet('template')}
            />
            <ListRow
              icon="trash-can-outline"
              title={t('jobs.menu.delete')}
              trailing={null}
              isDestructive
              onPress={() => {
                closeSheet();
                void deletion.run();
              }}
            />
          </RowGroup>
        </Sheet>
      )}
      {openSheet === 'template' && <SaveTemplateSheet jobId={jobId} onClose={closeSheet} />}
    </>
  );
}
