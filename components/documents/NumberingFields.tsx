import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';

import { AppText } from '~/components/common/AppText';
import { Card } from '~/components/common/Card';
import { Columns } from '~/components/common/Columns';
import { FormTextField } from '~/components/common/FormTextField';
import { Section } from '~/components/common/Section';
import { INPUT_PRESETS } from '~/components/common/inputPresets';
import { formatDocumentNumber, NUMBERING_FIELDS, type NumberedKind } from '~/domain/documentNumber';
import { parseSequenceNumber, type DocumentSettingsInput } from '~/domain/documentSettings';
import { useLocalizer } from '~/hooks/useLocalizer';

type Props = { control: Control<DocumentSettingsInput>; kind: NumberedKind };

export function NumberingFields({ control, kind }: Props): ReactNode {
  const { t } = useLocalizer();
  const { prefix, counter, dayCount } = NUMBERING_FIELDS[kind];
  const [prefixText, counterText] = useWatch({ control, name: [prefix, counter] });
  const sequenceNumber = parseSequenceNumber(counterText);
  const example =
    sequenceNumber === null ? '—' : formatDocumentNumber(prefixText.trim(), sequenceNumber);

  return (
    <Section title={t(`documents.settings.${kind}.title`)}>
      <Card>
        <Columns>
          <FormTextField
            control={control}
            name={prefix}
            label={t('documents.settings.prefix')}
            aria-label={t(`documents.settings.${kind}.prefix`)}
            {...INPUT_PRESETS.code}
          />
          <FormTextField
            control={control}
            name={counter}
            label={t('documents.settings.nextNumber')}
            aria-label={t(`documents.settings.${kind}.nextNumber`)}
            {...INPUT_PRESETS.integer}
          />
        </Columns>
        <AppText variant="label" color="textSecondary" className="rounded-xl bg-accentTint p-3">
          {t(`documents.settings.${kind}.example`)}{' '}
          <AppText variant="labelStrong" color="accentText" isTabular>
            {example}
          </AppText>
        </AppText>
        <FormTextField
          control={control}
          name={dayCount}
          label={t(`documents.settings.${kind}.dayCount`)}
          hint={t(`documents.settings.${kind}.dayCountHint`)}
          {...INPUT_PRESETS.integer}
        />
      </Card>
    </Section>
  );
}
