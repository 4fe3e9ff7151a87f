import type { Exception } from '@storelog/domain/chart/exceptions';
import { dayText, momentText } from '@storelog/domain/dateWording';
import { KIND_NAMES } from '@storelog/domain/entries/wording';
import { storeDateAt, storeTimeAt, type StoreTimeline } from '@storelog/domain/setup';
import { counted } from '@storelog/domain/wording';
import type { ReactElement } from 'react';
import { Txt } from '../../components/primitives/Txt';
import { ReadingNotes } from '../../components/records/ReadingNotes';
import { TimedRow } from '../../components/records/TimedRow';
import { ReadingValue } from './ReadingValue';

interface ExceptionRowProps {
  exception: Exception;
  store: StoreTimeline;
}

function detailOf({ exception, store }: ExceptionRowProps, date: string): string {
  const [{ checkTime }] = exception;
  const names = new Set(exception.flatMap(({ staffName }) => staffName ?? []));
  const what =
    exception.length > 1
      ? `${counted(exception.length, 'time')} in a row, to ${momentText(store, exception.at(-1)!.at, date)}`
      : checkTime
        ? `${checkTime} check`
        : KIND_NAMES.extra;
  return [what, [...names].join(', ')].filter(Boolean).join(' · ');
}

export function ExceptionRow(props: ExceptionRowProps): ReactElement {
  const { exception, store } = props;
  const [first] = exception;
  const date = storeDateAt(store, first.at);
  return (
    <TimedRow time={storeTimeAt(store, first.at)} title={dayText(date)} outcome={<ReadingValue reading={first} />}>
      <Txt tone="muted">{detailOf(props, date)}</Txt>
      <ReadingNotes action={first.correctiveAction} corrections={first.corrections} store={store} date={date} />
    </TimedRow>
  );
}
