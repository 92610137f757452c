import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CustomerAvatar } from './CustomerAvatar';
import { CONTACT_ICONS } from './contactIcons';

import { AppText } from '~/components/common/AppText';
import { RowGroup } from '~/components/common/Card';
import { Icon } from '~/components/common/Icon';
import { Touchable } from '~/components/common/Touchable';
import { getAddressLines } from '~/domain/address';
import { CONTACT_METHODS, createContactUrl } from '~/domain/contactUrls';
import { useLocalizer } from '~/hooks/useLocalizer';
import { useOpenContactUrl } from '~/hooks/useOpenContactUrl';
import type { Customer } from '~/types/customer';

type Props = { customer: Customer };

function ContactButtons({ customer }: Props): ReactNode {
  const { t } = useLocalizer();
  const openContactUrl = useOpenContactUrl();
  return (
    <View className="flex-row gap-3">
      {CONTACT_METHODS.map((method) => {
        const url = createContactUrl(method, customer);
        const label = t(`customers.contact.${method}`);
        return (
          <Touchable
            key={method}
            label={label}
            disabled={!url}
            onPress={() => url && openContactUrl(url)}
            className={`flex-1 items-center gap-1 rounded-2xl px-1 py-3 ${url ? 'bg-accentTint' : 'bg-card'}`}>
            <Icon name={CONTACT_ICONS[method]} color={url ? 'accentText' : 'outline'} size={24} />
            <AppText
              variant="labelStrong"
              color={url ? 'accentText' : 'textMuted'}
              maxFontSizeMultiplier={1.3}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

function ContactDetails({ customer }: Props): ReactNode {
  const { t } = useLocalizer();
  const details = [
    { label: t('customers.detail.address'), value: getAddressLines(customer).join('\n') },
    { label: t('common.customerFields.phone'), value: customer.phone },
    { label: t('common.customerFields.email'), value: customer.email },
    { label: t('customers.detail.billingAddress'), value: customer.billingAddress },
    { label: t('common.customerFields.taxId'), value: customer.taxId },
  ].filter(({ value }) => value !== '');
  if (details.length === 0) return null;

  return (
    <RowGroup>
      {details.map(({ label, value }) => (
        <View key={label} className="py-2.5">
          <AppText variant="label" color="textMuted">
            {label}
          </AppText>
          <AppText selectable>{value}</AppText>
        </View>
      ))}
    </RowGroup>
  );
}

export function CustomerOverview({ customer }: Props): ReactNode {
  const { t, formatDate } = useLocalizer();
  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-4 pb-1">
        <CustomerAvatar name={customer.name} isLarge />
        <View className="flex-1">
          <AppText role="heading" variant="subtitle" selectable>
            {customer.name}
          </AppText>
          <AppText variant="label" color="textMuted">
            {t('customers.detail.since', { date: formatDate(customer.createdAt) })}
          </AppText>
        </View>
      </View>
      <ContactButtons customer={customer} />
      <ContactDetails customer={customer} />
    </View>
  );
}
