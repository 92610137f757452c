import type { ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { ScrollView, View } from 'react-native';

import { StatusAction } from './StatusAction';

import { AppText } from '~/components/common/AppText';
import { Touchable } from '~/components/common/Touchable';
import { findUnmetRequirements, type JobInfo, type Requirement } from '~/domain/jobInfo';
import { useLocalizer } from '~/hooks/useLocalizer';
import type { TranslationKey } from '~/locales';

const REQUIREMENT_LABEL_KEYS: Record<Requirement, TranslationKey> = {
  name: 'common.customerFields.name',
  street: 'common.customerFields.street',
  city: 'common.customerFields.city',
  postalCode: 'common.customerFields.postalCode',
  contact: 'jobs.info.contact',
  trade: 'common.jobFields.trade',
  serviceType: 'common.jobFields.serviceType',
  workDetails: 'common.jobFields.workDetails',
};

type Props = {
  jobId: string;
  control: Control<JobInfo>;
  onJumpToField(requirement: Requirement): void;
};

/** The status action, under a "still needed" line whose names jump to their fields. */
export function InfoFooter({ jobId, control, onJumpToField }: Props): ReactNode {
  const { t } = useLocalizer();
  const requirements = useWatch({ control, compute: findUnmetRequirements });

  return (
    <View>
      {requirements.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          className="-mx-5 -mt-3"
          contentContainerClassName="items-center gap-1 px-5">
          <AppText variant="label" color="textMuted">
            {t('jobs.info.stillNeeded')}
          </AppText>
          {requirements.map((requirement, index) => {
            const field = t(REQUIREMENT_LABEL_KEYS[requirement]);
            return (
              <Touchable
                key={requirement}
                label={t('jobs.info.goToField', { field })}
                onPress={() => onJumpToField(requirement)}
                className="items-center justify-center">
                <AppText variant="labelStrong" color="accentText">
                  {index < requirements.length - 1 ? `${field},` : field}
                </AppText>
              </Touchable>
            );
          })}
        </ScrollView>
      )}
      <StatusAction jobId={jobId} disabled={requirements.length > 0} />
    </View>
  );
}
