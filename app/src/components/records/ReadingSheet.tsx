import { dayText } from '@storelog/domain/dateWording';
import { isReading, type LoggedReading } from '@storelog/domain/entries/correction';
import { accountOf, canCorrect } from '@storelog/domain/entries/readingAccount';
import { checkTimeOf, KIND_NAMES, subjectOf } from '@storelog/domain/entries/wording';
import { storeTimeAt, type StoreTimeline } from '@storelog/domain/setup';
import type { LoggedEntry, LogItem } from '@storelog/domain/wire/log';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useOpenUnitHistory } from '../../hooks/useOpenUnitHistory';
import { Button } from '../primitives/Button';
import { Pill } from '../primitives/Pill';
import { SheetHeading } from '../primitives/SheetHeading';
import { SlidingSheet } from '../primitives/SlidingSheet';
import { ReadingOutcome } from './ReadingOutcome';
import { ReadingStep } from './ReadingStep';

interface ReadingSheetProps {
  /** A slot's id, or an extra reading's `recordId`. */
  recordId: string;
  /** The page of the log that has it. The days on either side add the rechecks that cross midnight. */
  items: LogItem[];
  store: StoreTimeline;
  now: number;
  /** For head office: when and how each entry arrived. */
  showArrival?: boolean;
  onCorrect?: (reading: LoggedReading) => void;
  onClosed: () => void;
}

/** The whole story of a check or an extra reading. Opens when mounted, if anybody has entered something about it. */
export function ReadingSheet(props: ReadingSheetProps): ReactElement | null {
  const { recordId, items, store, now, showArrival, onCorrect, onClosed } = props;
  const account = useMemo(() => accountOf(recordId, items), [recordId, items]);
  const openUnitHistory = useOpenUnitHistory();
  if (!account) return null;

  const { reading, isRecheck, isMarkedMissed, steps } = account;
  const first = reading?.entry ?? steps[0].entry;
  const unitId = first.unit?.unitId;
  const checkTime = checkTimeOf(first);
  const kind = checkTime ? `${checkTime} check` : isRecheck ? 'Recheck' : KIND_NAMES[first.kind];
  const isMissed = isMarkedMissed || now >= (first.slot?.windowEndsAt ?? Infinity);
  const isStanding = (entry: LoggedEntry): boolean => entry.submissionId === reading?.entry.submissionId;

  /** One that was set aside can be corrected too, since a mistyped value is unsafe wherever it stands. */
  function correctButton(entry: LoggedEntry): ReactElement | null {
    if (!onCorrect || entry.recordId !== recordId || !isReading(entry) || !canCorrect(entry, now)) return null;
    const button = { icon: 'edit', kind: 'plain', onPress: () => onCorrect(entry) } as const;
    if (isStanding(entry)) return <Button {...button} label="Correct" />;
    const name = `Correct this one, by ${entry.staffName} at ${storeTimeAt(store, entry.at)}`;
    return <Button {...button} label="Correct this one" accessibilityLabel={name} className="mt-1 self-start" />;
  }

  function openChart(unitId: string): void {
    onClosed();
    openUnitHistory({ storeId: store.id, unitId, date: first.localDate, recordId });
  }

  return (
    <SlidingSheet label={subjectOf(first)} onClosed={onClosed}>
      {(close) => (
        <>
          <SheetHeading title={subjectOf(first)} detail={`${kind} · ${dayText(first.localDate)}`} onClose={close} />
          <ReadingOutcome reading={reading} range={first.unit} isMissed={isMissed}>
            {reading && correctButton(reading.entry)}
          </ReadingOutcome>
          {showArrival && reading && isMarkedMissed && <Pill tone="muted" label="Replaced a missed record" />}
          <View role="list" className="px-1 pt-2">
            {steps.map(({ entry }, index) => (
              <View role="listitem" key={`${entry.kind} ${entry.recordId} ${entry.submissionId}`}>
                <ReadingStep
                  step={steps[index]}
                  store={store}
                  date={first.localDate}
                  showValue={!reading || steps.length > 1}
                  showArrival={showArrival}
                  isLast={index === steps.length - 1}
                >
                  {!isStanding(entry) && correctButton(entry)}
                </ReadingStep>
              </View>
            ))}
          </View>
          {unitId && <Button label="See the chart" icon="show-chart" kind="plain" onPress={() => openChart(unitId)} />}
        </>
      )}
    </SlidingSheet>
  );
}
