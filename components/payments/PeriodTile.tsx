import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import { AppText } from '~/components/common/AppText';
import { Card } from '~/components/common/Card';
import type { ColorName } from '~/constants/theme';
import { ZERO_AMOUNT } from '~/domain/money';
import { calculatePeriodTotals, type CurrencyAmount } from '~/domain/receivables';
import { useLocalizer } from '~/hooks/useLocalizer';
import { useProfile } from '~/hooks/useRecords';
import type { Job } from '~/types/job';

type Props = {
  title: string;
  jobs: Job[];
  /** A year (`2027`) or a month (`2027-01`). */
  period: string;
};

export function PeriodTile({ title, jobs, period }: Props): ReactNode {
  const { t, formatMoney } = useLocalizer();
  const zeroAmounts = [{ currency: useProfile().currency, amount: ZERO_AMOUNT }];
  const totals = useMemo(() => calculatePeriodTotals(jobs, period), [jobs, period]);

  function renderAmounts(label: string, amounts: CurrencyAmount[], color: ColorName): ReactNode {
    const amountTexts = (amounts.length > 0 ? amounts : zeroAmounts).map(({ amount, currency }) =>
      formatMoney(amount, currency)
    );
    return (
      <View accessible role="group" aria-label={[title, label, ...amountTexts].join(', ')}>
        <AppText variant="label" color="textMuted">
          {label}
        </AppText>
        <AppText variant="strong" color={color} isTabular>
          {amountTexts.join('\n')}
        </AppText>
      </View>
    );
  }

  return (
    // The tile is as wide as its amounts, and takes a row of its own when two do not fit.
    <Card className="min-w-[45%] shrink grow">
      <AppText variant="labelStrong" aria-hidden>
        {title}
      </AppText>
      {renderAmounts(t('payments.owed.invoiced'), totals.invoiced, 'text')}
      {renderAmounts(t('payments.owed.collected'), totals.collected, 'success')}
    </Card>
  );
}
