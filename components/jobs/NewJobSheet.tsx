import type { ReactNode } from 'react';

import { RowGroup } from '~/components/common/Card';
import { ListRow } from '~/components/common/ListRow';
import { Section } from '~/components/common/Section';
import { Sheet } from '~/components/common/Sheet';
import { TemplatePickerList } from '~/components/templates/TemplatePickerList';
import { useLocalizer } from '~/hooks/useLocalizer';
import { useNewJob } from '~/hooks/useNewJob';
import type { Customer } from '~/types/customer';
import type { Template } from '~/types/template';

type Props = {
  /** Fills the new job's customer fields. */
  customer?: Customer;
  onClose(): void;
};

export function NewJobSheet({ customer, onClose }: Props): ReactNode {
  const { t } = useLocalizer();
  const newJob = useNewJob();

  async function startJob(template?: Template): Promise<void> {
    await newJob.run({ template, customer });
    onClose();
  }

  return (
    <Sheet title={t('jobs.newJob')} onClose={onClose}>
      <RowGroup>
        <ListRow
          icon="file-outline"
          title={t('jobs.blankJob')}
          subtitle={t('jobs.blankJobHint')}
          onPress={startJob}
        />
      </RowGroup>
      <Section isQuiet title={t('jobs.templates')}>
        <TemplatePickerList onSelect={startJob} />
      </Section>
    </Sheet>
  );
}
