import type { DateRange } from '@storelog/domain/dateSpans';
import type { ReactElement } from 'react';
import { DateRangeFields } from '../../components/forms/DateRangeFields';
import { Button } from '../../components/primitives/Button';
import { Dialog } from '../../components/primitives/Dialog';
import { useDateChoice } from '../../hooks/useDateChoice';

interface ReportDatesDialogProps {
  range: DateRange;
  today: string;
  onChoose: (range: DateRange) => void;
  onClose: () => void;
}

export function ReportDatesDialog({ range, today, onChoose, onClose }: ReportDatesDialogProps): ReactElement {
  const dates = useDateChoice(range, { today });

  function show(): void {
    onChoose(dates.range);
    onClose();
  }

  return (
    <Dialog visible title="Dates of the report" onClose={onClose}>
      <DateRangeFields dates={dates} />
      <Button label="Show report" disabled={dates.errors !== undefined} onPress={show} />
      <Button label="Cancel" kind="plain" onPress={onClose} />
    </Dialog>
  );
}
