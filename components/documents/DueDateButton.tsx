import { useState, type ReactNode } from 'react';

import { Button } from '~/components/common/Button';
import { RowGroup } from '~/components/common/Card';
import { ChoiceRow } from '~/components/common/ChoiceRow';
import { DateField } from '~/components/common/DateField';
import { Sheet } from '~/components/common/Sheet';
import type { NumberedKind } from '~/domain/documentNumber';
import { useLocalizer } from '~/hooks/useLocalizer';
import { addCalendarDays } from '~/utils/calendarDate';

const SUGGESTED_DAY_COUNTS = { estimate: [15, 30, 60], invoice: [0, 15, 30] };

type Props = {
  kind: NumberedKind;
  issueDate: string;
  dueDate: string | null;
  onChange(dueDate: string | null): void;
};

/** Shows and changes an invoice's due date or an estimate's expiry. */
export function DueDateButton({ kind, issueDate, dueDate, onChange }: Props): ReactNode {
  const { t, formatMonthDay, formatDate } = useLocalizer();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const noDateLabel = t(`documents.dueDate.${kind}.none`);

  function chooseDate(date: string | null): void {
    setIsSheetOpen(false);
    onChange(date);
  }

  function renderSuggestion(dayCount: number): ReactNode {
    const date = addCalendarDays(issueDate, dayCount);
    return (
      <ChoiceRow
        key={dayCount}
        type="radio"
        label={
          dayCount === 0
            ? t('documents.dueDate.onIssueDate')
            : t('documents.dueDate.afterDays', { dayCount })
        }
        description={formatDate(date)}
        isChecked={date === dueDate}
        onChange={() => chooseDate(date)}
      />
    );
  }

  return (
    <>
      <Button
        variant="text"
        isSmall
        icon="calendar-outline"
        label={
          dueDate
            ? t(`documents.dueDate.${kind}.value`, { date: formatMonthDay(dueDate) })
            : noDateLabel
        }
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t(`documents.dueDate.${kind}.title`)} onClose={() => setIsSheetOpen(false)}>
          <RowGroup>
            {SUGGESTED_DAY_COUNTS[kind].map(renderSuggestion)}
            <ChoiceRow
              type="radio"
              label={noDateLabel}
              isChecked={dueDate === null}
              onChange={() => chooseDate(null)}
            />
          </RowGroup>
          <DateField
            label={t('documents.dueDate.custom')}
            value={dueDate}
            minimumDate={issueDate}
            onChange={chooseDate}
          />
        </Sheet>
      )}
    </>
  );
}
