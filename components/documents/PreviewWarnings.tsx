import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Banner } from '~/components/common/Banner';
import { findZeroPriceLines, getPrintedSignatureKind } from '~/domain/documentRules';
import { getSignatureState } from '~/domain/signatures';
import { useLocalizer } from '~/hooks/useLocalizer';
import { useJobDetails } from '~/hooks/useRecords';
import type { DocumentKind } from '~/types/generatedDocument';

export function PreviewWarnings({ jobId, kind }: { jobId: string; kind: DocumentKind }): ReactNode {
  const { t } = useLocalizer();
  const zeroPriceLines = useJobDetails(jobId, (details) => findZeroPriceLines(details, kind));
  const isSignatureOutdated = useJobDetails(
    jobId,
    (details) => getSignatureState(details, getPrintedSignatureKind(kind)).status === 'outdated'
  );
  if (zeroPriceLines.length === 0 && !isSignatureOutdated) return null;

  return (
    <View className="gap-2 py-3">
      {isSignatureOutdated && <Banner tone="warning" text={t('signature.outdatedWarning')} />}
      {zeroPriceLines.length > 0 && (
        <Banner
          tone="warning"
          text={t('documents.preview.zeroPrice', {
            count: zeroPriceLines.length,
            descriptions: zeroPriceLines.map((item) => item.description).join('; '),
          })}
        />
      )}
    </View>
  );
}
