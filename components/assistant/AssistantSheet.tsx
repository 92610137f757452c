import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { RequestFields } from './RequestFields';
import { RequestFooter } from './RequestFooter';
import { ResultSheet } from './ResultSheet';
import { UnavailableState } from './UnavailableState';

import { Sheet } from '~/components/common/Sheet';
import {
  type AssistantRequest,
  assistantRequestSchema,
  type AssistantSource,
  getResultKind,
} from '~/domain/assistantRequest';
import { useAssistantAvailability } from '~/hooks/useAssistantAvailability';
import { useAssistantRequest } from '~/hooks/useAssistantRequest';
import { useLocalizer } from '~/hooks/useLocalizer';

type Props = { jobId: string; source: AssistantSource; onClose(): void };

export function AssistantSheet({ jobId, source, onClose }: Props): ReactNode {
  const { t } = useLocalizer();
  const availability = useAssistantAvailability();
  const request = useAssistantRequest();
  const form = useForm<AssistantRequest>({
    resolver: zodResolver(assistantRequestSchema),
    defaultValues: {
      mode: source.kind ? 'improve' : 'report',
      text: source.body,
      language: source.language,
    },
  });
  const isTextEdited = form.formState.dirtyFields.text;

  const send = form.handleSubmit((values) => {
    Keyboard.dismiss();
    return request.send(values);
  });

  if (request.result) {
    return (
      <ResultSheet
        jobId={jobId}
        result={request.result}
        kind={getResultKind(request.result.request.mode, source.kind)}
        onBack={request.clearResult}
        onClose={onClose}
      />
    );
  }

  return (
    <Sheet
      title={t('assistant.title')}
      hasUnsavedChanges={isTextEdited}
      onClose={onClose}
      footer={
        !availability.error && (
          <RequestFooter
            control={form.control}
            request={request}
            isChecking={availability.isChecking}
            onSend={send}
          />
        )
      }>
      {availability.error ? (
        <UnavailableState
          error={availability.error}
          isChecking={availability.isChecking}
          onRetry={availability.checkAgain}
          onClose={onClose}
        />
      ) : (
        <RequestFields form={form} sourceLanguage={source.language} disabled={request.isPending} />
      )}
    </Sheet>
  );
}
