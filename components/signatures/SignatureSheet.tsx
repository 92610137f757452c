import { Image } from 'expo-image';
import type { ReactNode } from 'react';

import { SignaturePaper } from './SignaturePaper';

import { AppText } from '~/components/common/AppText';
import { Banner } from '~/components/common/Banner';
import { Button } from '~/components/common/Button';
import { Columns } from '~/components/common/Columns';
import { Sheet } from '~/components/common/Sheet';
import { useAction } from '~/hooks/useAction';
import { useConfirmDeletion } from '~/hooks/useConfirm';
import { useLocalizer } from '~/hooks/useLocalizer';
import { useServices } from '~/hooks/useServices';
import { deleteSignature } from '~/services/signatureService';
import type { Signature } from '~/types/signature';

type Props = {
  signature: Signature;
  /** Who signed, and when. */
  signedText: string;
  isOutdated: boolean;
  onSignAgain(): void;
  onClose(): void;
};

export function SignatureSheet({
  signature,
  signedText,
  isOutdated,
  onSignAgain,
  onClose,
}: Props): ReactNode {
  const { t } = useLocalizer();
  const services = useServices();
  const confirmDeletion = useConfirmDeletion();
  const { jobId, kind, signerName, filePath } = signature;
  const deleteAction = useAction(async () => {
    const isConfirmed = await confirmDeletion({
      title: t('signature.delete.title'),
      message: t('signature.delete.message', { name: signerName }),
    });
    if (!isConfirmed) return;
    await deleteSignature(services, jobId, kind);
    onClose();
  });

  return (
    <Sheet
      title={t(`signature.${kind}.title`)}
      onClose={onClose}
      footer={
        <Columns>
          <Button label={t('signature.delete.action')} onPress={deleteAction.run} />
          <Button
            variant={isOutdated ? 'primary' : 'secondary'}
            label={t('signature.signAgain')}
            onPress={onSignAgain}
          />
        </Columns>
      }>
      {isOutdated && <Banner tone="warning" text={t('signature.outdatedWarning')} />}
      <SignaturePaper>
        <Image
          source={{ uri: services.repository.getFileUri(filePath) }}
          accessibilityLabel={t('signature.imageLabel', { name: signerName })}
          contentFit="contain"
          cachePolicy="memory"
          style={{ flex: 1 }}
        />
      </SignaturePaper>
      <AppText color="textSecondary">{signedText}</AppText>
    </Sheet>
  );
}
