import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { FormDecimalField } from './FormDecimalField';

import { AppText } from '~/components/common/AppText';
import { Button } from '~/components/common/Button';
import { SegmentedControl } from '~/components/common/SegmentedControl';
import { formatDecimalInput } from '~/domain/decimalInput';
import { isPositive } from '~/domain/money';
import { getDiscountFieldType } from '~/domain/pricingTerms';
import { useCompactLayout } from '~/hooks/useCompactLayout';
import { useLocalizer } from '~/hooks/useLocalizer';
import type { PricingTermsForm } from '~/hooks/usePricingTermsForm';
import type { DiscountType } from '~/types/job';

type Props = { termsForm: PricingTermsForm; currency: string };

export function DiscountAndTaxFields({ termsForm, currency }: Props): ReactNode {
  const { form, validTerms, suggestedTaxRate, finishEditing } = termsForm;
  const { t, decimalSeparator, formatDecimal, getCurrencySymbol } = useLocalizer();
  const isCompact = useCompactLayout();
  const discountType = useWatch({ control: form.control, name: 'discountType' });
  const isTaxRateZero = validTerms.taxRatePct !== undefined && !isPositive(validTerms.taxRatePct);

  function changeDiscountType(newType: DiscountType): void {
    form.setValue('discountType', newType);
    void form.trigger('discountValue');
    finishEditing();
  }

  function applyTaxRate(rate: string): void {
    const text = formatDecimalInput(rate, { fieldType: 'percent', decimalSeparator });
    form.setValue('taxRatePct', text, { shouldValidate: true });
    finishEditing();
  }

  return (
    <View>
      <View className={`gap-3 ${isCompact ? '' : 'flex-row'}`}>
        <View className={isCompact ? '' : 'flex-[4]'}>
          <FormDecimalField
            control={form.control}
            name="discountValue"
            fieldType={getDiscountFieldType(discountType)}
            label={t('pricing.discount.label')}
            placeholder="0"
            onBlur={finishEditing}
            trailing={
              <SegmentedControl<DiscountType>
                label={t('pricing.discount.type')}
                value={discountType}
                onChange={changeDiscountType}
                segments={[
                  {
                    value: 'percent',
                    label: '%',
                    accessibilityLabel: t('pricing.discount.percent'),
                  },
                  {
                    value: 'fixed',
                    label: getCurrencySymbol(currency),
                    accessibilityLabel: t('pricing.discount.fixed'),
                  },
                ]}
              />
            }
          />
        </View>
        <View className={isCompact ? '' : 'flex-[3]'}>
          <FormDecimalField
            control={form.control}
            name="taxRatePct"
            fieldType="percent"
            label={t('pricing.tax.label')}
            unit="%"
            placeholder="0"
            isLastField
            onBlur={finishEditing}
          />
        </View>
      </View>
      {isTaxRateZero && (
        <View className="flex-row flex-wrap items-center justify-end gap-x-3 pt-1">
          <AppText variant="caption" color="textMuted">
            {t('pricing.tax.hint')}
          </AppText>
          {suggestedTaxRate ? (
            <Button
              variant="text"
              isSmall
              icon="history"
              label={t('pricing.tax.useLastRate', { rate: formatDecimal(suggestedTaxRate) })}
              onPress={() => applyTaxRate(suggestedTaxRate)}
            />
          ) : null}
        </View>
      )}
    </View>
  );
}
