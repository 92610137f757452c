import type { ReactNode } from 'react';

import { Banner } from '~/components/common/Banner';
import { RowGroup } from '~/components/common/Card';
import { ListRow } from '~/components/common/ListRow';
import { Screen } from '~/components/common/Screen';
import { ScreenBody } from '~/components/common/ScreenBody';
import { Section } from '~/components/common/Section';
import { SwitchRow } from '~/components/common/SwitchRow';
import { useAction } from '~/hooks/useAction';
import { useLocalizer } from '~/hooks/useLocalizer';
import { usePreference, useUpdatePreferences } from '~/hooks/usePreferences';
import { useServices } from '~/hooks/useServices';

const TOPICS = [
  { key: 'sent', icon: 'text-box-check-outline' },
  { key: 'stored', icon: 'shield-lock-outline' },
  { key: 'review', icon: 'eye-check-outline' },
] as const;

export function AssistantSettingsScreen(): ReactNode {
  const { t } = useLocalizer();
  const { serverHost } = useServices().assistant;
  const isEnabled = usePreference('assistantEnabled');
  const updatePreferences = useAction(useUpdatePreferences());

  return (
    <Screen title={t('assistant.title')}>
      <ScreenBody>
        <RowGroup>
          <SwitchRow
            label={t('assistant.settings.switch')}
            description={t('assistant.settings.switchHint')}
            isChecked={isEnabled}
            // Without a host to name, the user could not know what they agree to.
            disabled={!serverHost && !isEnabled}
            onChange={(assistantEnabled) => updatePreferences.run({ assistantEnabled })}
          />
        </RowGroup>
        {serverHost ? (
          <>
            <Banner
              tone="info"
              icon="cloud-upload-outline"
              text={t('assistant.settings.destination', { host: serverHost })}
            />
            <Section title={t('assistant.settings.howItWorks')}>
              <RowGroup>
                {TOPICS.map(({ key, icon }) => (
                  <ListRow
                    key={key}
                    icon={icon}
                    title={t(`assistant.settings.${key}.title`)}
                    subtitle={t(`assistant.settings.${key}.message`)}
                  />
                ))}
              </RowGroup>
            </Section>
          </>
        ) : (
          <Banner tone="warning" text={t('assistant.errors.notConfigured.message')} />
        )}
      </ScreenBody>
    </Screen>
  );
}
