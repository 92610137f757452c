import { type ReactNode, useEffect } from 'react';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

import { useLocalizer } from '~/hooks/useLocalizer';
import { getErrorText, logUnexpectedError } from '~/utils/userError';

type Props = {
  title: string;
  error: unknown;
  onRetry(): void;
  /** Other ways out, under the retry button. */
  children?: ReactNode;
};

export function ErrorState({ title, error, onRetry, children }: Props): ReactNode {
  const { t } = useLocalizer();
  useEffect(() => logUnexpectedError(error), [error]);
  return (
    <EmptyState icon="alert-circle-outline" title={title} message={getErrorText(t, error)}>
      <Button variant="primary" label={t('common.actions.retry')} onPress={onRetry} />
      {children}
    </EmptyState>
  );
}
