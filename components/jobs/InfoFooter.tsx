import type { ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { View } from 'react-native';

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
  // The line has room for two links; a longer list ends in a count that jumps to the next field.
  const namedCount = requirements.length > 2 ? 1 : 2;

  return (
    <View>
      {requirements.length > 0 && (
        <View className="-mt-3 flex-row flex-wrap items-center gap-x-1.5">
          <AppText variant="label" color="textMuted">
            {t('jobs.info.stillNeeded')}
          </AppText>
          {requirements.slice(0, namedCount + 1).map((requirement, index, links) => {
            const field = t(REQUIREMENT_LABEL_KEYS[requirement]);
            const text =
              index < namedCount
                ? field
                : t('jobs.info.more', { number: requirements.length - namedCount });
            return (
              <Touchable
                key={requirement}
                label={t('jobs.info.goToField', { field })}
                onPress={() => onJumpToField(requirement)}
                className="items-center justify-center">
                <AppText variant="labelStrong" color="accentText">
                  {index < links.length - 1 && index + 1 < namedCount ? `${text},` : text}
                </AppText>
              </Touchable>
            );
          })}
        </View>
      )}
      <StatusAction jobId={jobId} disabled={requirements.length > 0} />
    </View>
  );
}
