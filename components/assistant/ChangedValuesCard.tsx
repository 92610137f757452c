import { type ReactNode, useDeferredValue, useMemo } from 'react';
import { View } from 'react-native';

import { AppText } from '~/components/common/AppText';
import { Banner } from '~/components/common/Banner';
import { findChangedValues } from '~/domain/changedValues';
import { useLocalizer } from '~/hooks/useLocalizer';

function ValueList({ title, values }: { title: string; values: string[] }): ReactNode {
  if (values.length === 0) return null;
  return (
    <View
      accessible
      role="group"
      aria-label={`${title}: ${values.join('; ')}`}
      className="w-full gap-1 pb-1 pt-2">
      <AppText variant="badge" color="warning">
        {title}
      </AppText>
      <View className="flex-row flex-wrap gap-1.5">
        {values.map((value) => (
          <View key={value} className="max-w-full rounded-lg bg-background px-2 py-0.5">
            <AppText variant="labelStrong">{value}</AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

type Props = { sourceText: string; resultText: string };

export function ChangedValuesCard({ sourceText, resultText }: Props): ReactNode {
  const { t } = useLocalizer();
  const deferredText = useDeferredValue(resultText);
  const { missing, added } = useMemo(
    () => findChangedValues(sourceText, deferredText),
    [sourceText, deferredText]
  );

  if (missing.length === 0 && added.length === 0) {
    return <Banner tone="success" text={t('assistant.result.unchanged')} />;
  }
  return (
    <Banner tone="warning" text={t('assistant.result.changed')}>
      <View className="w-full pb-2">
        <ValueList title={t('assistant.result.missing')} values={missing} />
        <ValueList title={t('assistant.result.added')} values={added} />
      </View>
    </Banner>
  );
}
