import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { ChangedValuesCard } from './ChangedValuesCard';

import { AppText } from '~/components/common/AppText';
import { Button } from '~/components/common/Button';
import { Card } from '~/components/common/Card';
import { FormTextField } from '~/components/common/FormTextField';
import { Section } from '~/components/common/Section';
import { Sheet } from '~/components/common/Sheet';
import type { AssistantResult } from '~/hooks/useAssistantRequest';
import { useConfirmDiscard } from '~/hooks/useConfirm';
import { useLocalizer } from '~/hooks/useLocalizer';
import { useWritingDraftForm } from '~/hooks/useWritingDraftForm';
import type { WritingDraftKind } from '~/types/writingDraft';

type Props = {
  jobId: string;
  result: AssistantResult;
  /** The kind of draft that Use saves. */
  kind: WritingDraftKind;
  onBack(): void;
  onClose(): void;
};

export function ResultSheet({ jobId, result, kind, onBack, onClose }: Props): ReactNode {
  const { t } = useLocalizer();
  const confirmDiscard = useConfirmDiscard();
  const { form, save } = useWritingDraftForm({
    jobId,
    draft: { kind, language: result.request.language, body: result.text },
    onSaved: onClose,
  });
  const body = useWatch({ control: form.control, name: 'body' });

  async function discardResult(onDiscarded: () => void): Promise<void> {
    if (body === result.text || (await confirmDiscard())) onDiscarded();
  }

  return (
    <Sheet
      title={t(`assistant.drafts.kinds.${kind}`)}
      hasUnsavedChanges
      onClose={onClose}
      footer={
        <View className="flex-row gap-3">
          <Button
            label={t('common.actions.discard')}
            onPress={() => discardResult(onClose)}
            className="flex-1"
          />
          <Button
            variant="primary"
            label={t('assistant.result.use')}
            isPending={save.isPending}
            onPress={save.run}
            className="flex-1"
          />
        </View>
      }>
      <ChangedValuesCard sourceText={result.request.text} resultText={body} />
      <FormTextField
        control={form.control}
        name="body"
        label={t('assistant.result.label')}
        hint={t(kind === 'report' ? 'assistant.result.reportHint' : 'assistant.result.hint')}
        minLineCount={5}
      />
      <Section isQuiet title={t('assistant.result.source')}>
        <Card>
          <AppText variant="label" color="textSecondary" selectable>
            {result.request.text}
          </AppText>
        </Card>
        <Button
          variant="text"
          icon="undo"
          label={t('assistant.result.back')}
          onPress={() => discardResult(onBack)}
        />
      </Section>
    </Sheet>
  );
}
