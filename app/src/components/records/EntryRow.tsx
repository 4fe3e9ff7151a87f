import { dayText, whenText } from '@storelog/domain/dateWording';
import { checkTimeOf, KIND_NAMES, SET_ASIDE_REASONS, subjectOf, valueText } from '@storelog/domain/entries/wording';
import type { Cell } from '@storelog/domain/grid';
import { storeDateAt, storeTimeAt, type StoreTimeline } from '@storelog/domain/setup';
import type { ListedEntry } from '@storelog/domain/wire/log';
import type { ReactElement } from 'react';
import { Pill } from '../primitives/Pill';
import { Txt } from '../primitives/Txt';
import { excursionText, valueTone } from './readingLook';
import { ReadingNotes } from './ReadingNotes';
import { StruckValue } from './StruckValue';
import { TimedRow } from './TimedRow';

const TASK_PILLS = {
  cleaning: { tone: 'done', icon: 'check', label: 'Done' },
  undo: { tone: 'muted', icon: 'undo', label: 'Undone' },
  could_not_do: { tone: 'muted', icon: 'block', label: KIND_NAMES.could_not_do },
} as const;

interface EntryRowProps {
  entry: ListedEntry;
  /** Where a reading stands in the grid, which also has its corrections. */
  cell?: Cell;
  /** Leaves corrections out, for a list in which they have rows of their own. */
  asEntered?: boolean;
  store: StoreTimeline;
  showArrival?: boolean;
}

function detailOf({ entry, cell, store, showArrival }: EntryRowProps): string {
  const checkTime = checkTimeOf(entry);
  const date = storeDateAt(store, entry.at);
  const arrival = [
    entry.receivedAt !== null && `arrived ${whenText(store, entry.receivedAt, date)}`,
    cell?.wasMissed && 'replaced a missed record',
    entry.clockCorrectionMs !== 0 && 'tablet clock corrected',
  ];
  return [
    entry.kind === 'extra' && (cell?.kind === 'recheck' ? 'Recheck' : KIND_NAMES.extra),
    entry.kind === 'correction' && KIND_NAMES.correction,
    checkTime && `${checkTime} check`,
    date === entry.period ? entry.staffName : `${entry.staffName} on ${dayText(date)}`,
    ...(showArrival ? arrival : []),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** All that one entry says, in full. */
export function EntryRow(props: EntryRowProps): ReactElement {
  const { entry, cell, asEntered, store } = props;
  const reading = asEntered ? undefined : cell?.reading;
  const measured = reading ?? ('valueC' in entry ? entry : undefined);
  const excursion = measured && excursionText(measured.valueC, entry.unit);
  const outcome = (
    <>
      {measured && (
        <Txt variant="row" tone={valueTone(measured)}>
          {valueText(measured)}
        </Txt>
      )}
      {reading && reading.valueC !== reading.entry.valueC && (
        <StruckValue valueC={reading.entry.valueC!} variant="body" />
      )}
      {excursion && <Pill tone="range" icon="warning" label={excursion} />}
      {!('valueC' in entry) && <Pill {...TASK_PILLS[entry.kind]} />}
      {entry.setAside && <Pill tone="fault" label={`Set aside: ${SET_ASIDE_REASONS[entry.setAside]}`} />}
    </>
  );
  return (
    <TimedRow time={storeTimeAt(store, entry.at)} title={subjectOf(entry)} outcome={outcome}>
      <Txt tone="muted">{detailOf(props)}</Txt>
      {'reason' in entry && <Txt>{`Reason: ${entry.reason}`}</Txt>}
      <ReadingNotes
        action={measured?.correctiveAction}
        corrections={reading?.corrections}
        store={store}
        date={entry.period}
      />
    </TimedRow>
  );
}
