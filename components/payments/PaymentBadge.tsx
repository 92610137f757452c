import type { ReactNode } from 'react';

import { Badge } from '~/components/common/Badge';
import type { Tone } from '~/components/common/tones';
import type { PaymentStatus } from '~/domain/pricing';
import { useLocalizer } from '~/hooks/useLocalizer';

const STATUS_TONES: Record<PaymentStatus, Tone> = {
  unpaid: 'danger',
  partial: 'warning',
  paid: 'success',
};

export function PaymentBadge({ status }: { status: PaymentStatus | null }): ReactNode {
  const { t } = useLocalizer();
  return (
    status && <Badge label={t(`common.paymentStatus.${status}`)} tone={STATUS_TONES[status]} />
  );
}
