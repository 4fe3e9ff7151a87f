import { SET_ASIDE_REASONS, valueText } from '@storelog/domain/entries/wording';
import type { UnitReading } from '@storelog/domain/wire/unitReadings';
import type { ReactElement } from 'react';
import { useIsUnsent } from '../../hooks/useIsUnsent';
import { Pill } from '../../components/primitives/Pill';
import { Txt } from '../../components/primitives/Txt';
import { excursionText, valueTone } from '../../components/records/readingLook';
import { StruckValue } from '../../components/records/StruckValue';

interface ReadingValueProps {
  reading: UnitReading;
}

/** A reading as it stands, with its marks in words. For a row that wraps. */
export function ReadingValue({ reading }: ReadingValueProps): ReactElement {
  const isMissed = reading.kind === 'missed';
  const unsent = useIsUnsent(isMissed ? undefined : reading);
  const excursion = excursionText(reading.valueC, reading);
  const firstC = reading.corrections[0]?.fromC ?? reading.valueC;
  return (
    <>
      <Txt variant="row" tone={isMissed ? 'fault' : valueTone(reading)}>
        {isMissed ? 'Missed' : valueText(reading)}
      </Txt>
      {firstC !== reading.valueC && <StruckValue valueC={firstC} variant="body" />}
      {excursion && <Pill tone="range" icon="warning" label={excursion} />}
      {reading.setAside && <Pill tone="fault" label={`Set aside: ${SET_ASIDE_REASONS[reading.setAside]}`} />}
      {unsent && <Pill tone="waiting" icon="cloud-upload" label="Not sent yet" />}
    </>
  );
}
