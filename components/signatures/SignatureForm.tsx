import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';

import SignatureCanvas from './SignatureCanvas';
import { SignaturePaper } from './SignaturePaper';
import { SignedContentSummary } from './SignedContentSummary';

import { AppText } from '~/components/common/AppText';
import { Button } from '~/components/common/Button';
import { ButtonPair } from '~/components/common/ButtonPair';
import { Footer } from '~/components/common/Footer';
import { FormTextField } from '~/components/common/FormTextField';
import { ScreenBody } from '~/components/common/ScreenBody';
import { INPUT_PRESETS } from '~/components/common/inputPresets';
import { signatureInputSchema, type SignatureInput } from '~/domain/signatures';
import { useAction } from '~/hooks/useAction';
import { useFormField } from '~/hooks/useFormField';
import { useLeaveGuard } from '~/hooks/useLeaveGuard';
import { useLocalizer } from '~/hooks/useLocalizer';
import { useNotice } from '~/hooks/useNotice';
import { useJobDetails } from '~/hooks/useRecords';
import { useServices } from '~/hooks/useServices';
import { saveSignature } from '~/services/signatureService';
import type { SignatureKind } from '~/types/signature';
import { goBack } from '~/utils/navigation';

export function SignatureForm({ jobId, kind }: { jobId: string; kind: SignatureKind }): ReactNode {
  const { t } = useLocalizer();
  const services = useServices();
  const { showSuccess } = useNotice();
  const customerName = useJobDetails(jobId, ({ job }) => job.customerSnapshot.name);
  const { control, handleSubmit, formState } = useForm<SignatureInput>({
    resolver: zodResolver(signatureInputSchema),
    defaultValues: { signerName: customerName, pngBase64: '' },
  });
  const { field: drawing, error: drawingError } = useFormField({ control, name: 'pngBase64' });
  const [clearCount, setClearCount] = useState(0);
  const { allowLeaving } = useLeaveGuard(formState.isDirty);

  const saveAction = useAction(
    handleSubmit(async (input) => {
      await saveSignature(services, jobId, kind, input);
      showSuccess(t('signature.saved'));
      allowLeaving();
      goBack();
    })
  );

  function clearDrawing(): void {
    drawing.onChange('');
    setClearCount(clearCount + 1);
  }

  return (
    <>
      <ScreenBody>
        <FormTextField
          control={control}
          name="signerName"
          label={t('signature.signerName')}
          isLastField
          {...INPUT_PRESETS.name}
        />
        <SignedContentSummary jobId={jobId} />
      </ScreenBody>
      {/* Outside the scroll view, which would take over every vertical stroke. */}
      <View className="gap-2 border-t border-divider px-5 py-3">
        <AppText
          variant="label"
          color={drawingError ? 'danger' : 'textSecondary'}
          maxFontSizeMultiplier={1.4}
          accessibilityLiveRegion="polite">
          {drawingError ?? t(`signature.${kind}.statement`)}
        </AppText>
        <SignaturePaper>
          <SignatureCanvas
            label={t('signature.canvasLabel')}
            clearCount={clearCount}
            onChange={async (pngBase64) => drawing.onChange(pngBase64)}
            dom={{
              style: { flex: 1 },
              scrollEnabled: false,
              contentInsetAdjustmentBehavior: 'never',
            }}
          />
        </SignaturePaper>
      </View>
      <Footer>
        <ButtonPair>
          <Button
            label={t('common.actions.clear')}
            disabled={drawing.value === ''}
            onPress={clearDrawing}
          />
          <Button
            variant="primary"
            label={t('signature.confirm')}
            isPending={saveAction.isPending}
            onPress={saveAction.run}
          />
        </ButtonPair>
      </Footer>
    </>
  );
}
