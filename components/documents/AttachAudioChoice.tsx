import type { ReactNode } from 'react';

import { ChoiceRow } from '~/components/common/ChoiceRow';
import { useLocalizer } from '~/hooks/useLocalizer';
import { useJobDetails } from '~/hooks/useRecords';
import { useServices } from '~/hooks/useServices';

type Props = { jobId: string; isChecked: boolean; onChange(isChecked: boolean): void };

export function AttachAudioChoice({ jobId, isChecked, onChange }: Props): ReactNode {
  const { t } = useLocalizer();
  const { shareSheet } = useServices();
  const count = useJobDetails(jobId, ({ audioClips }) => audioClips.length);

  function getDescription(): string {
    if (count === 0) return t('documents.audio.none');
    return isChecked && !shareSheet.supportsMultipleFiles
      ? t('documents.audio.oneAtATime', { fileCount: count + 1 })
      : t('documents.audio.clipCount', { count });
  }

  return (
    <ChoiceRow
      type="checkbox"
      label={t('documents.audio.attach')}
      description={getDescription()}
      isChecked={isChecked}
      disabled={count === 0}
      onChange={onChange}
    />
  );
}
