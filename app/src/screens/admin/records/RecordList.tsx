import type { Reading } from '@storelog/domain/entries/story';
import type { Store } from '@storelog/domain/setup';
import { useContext, useState, type ReactElement, type ReactNode } from 'react';
import { Empty } from '../../../components/primitives/Empty';
import { Loading } from '../../../components/primitives/Loading';
import { Problem } from '../../../components/primitives/Problem';
import { Segments } from '../../../components/primitives/Segments';
import { ReadingSheet } from '../../../components/records/ReadingSheet';
import { VisitRow } from '../../../components/records/VisitRow';
import { LockedContext } from '../../../hooks/LockedContext';
import { ClosedNote } from '../../history/ClosedNote';
import { DayList } from '../../history/DayList';
import type { Review } from '../attention/useReview';
import { useServerNow } from '../useServerNow';
import { DayReviews } from './DayReviews';
import { EmailPill } from './EmailPill';
import { RECORD_VIEWS, troubleCount, type RecordView } from './recordItems';
import { useRecordViews } from './useRecordViews';

const NOTHING_IN: Record<RecordView, string> = {
  All: 'No records on this day',
  Trouble: 'No trouble on this day',
  Checks: 'No checks on this day',
  Cleaning: 'No tasks on this day',
  Visits: 'No visitors on this day',
  Timeline: 'No records on this day',
};

interface RecordListProps {
  store: Store;
  date: string;
  firstView?: RecordView;
  review: Review;
  onOpenVisit: (visitId: string) => void;
  /** Comes first, and scrolls away with the rows. */
  children: ReactNode;
}

export function RecordList({
  store,
  date,
  firstView = 'All',
  review,
  onOpenVisit,
  children,
}: RecordListProps): ReactElement {
  const [view, setView] = useState(firstView);
  const locked = useContext(LockedContext);
  const [opened, setOpened] = useState<Reading>();
  const now = useServerNow();
  const { views, logged, problem } = useRecordViews(store, date);
  const troubles = views && troubleCount(views.All);
  const loading = problem ? null : <Loading />;

  return (
    <>
      <Problem message={problem} />
      <DayList
        showArrival
        store={store}
        items={views?.[view] ?? []}
        onOpen={setOpened}
        empty={views ? <Empty icon="event-note" title={NOTHING_IN[view]} /> : loading}
        footer={
          views && !locked ? (
            <DayReviews storeId={store.id} date={date} view={view} review={review} hasProblem={problem !== undefined} />
          ) : null
        }
        visitRow={(visit) => (
          <VisitRow visit={visit} store={store} date={date} onPress={() => onOpenVisit(visit.id)}>
            <EmailPill visit={visit} />
          </VisitRow>
        )}
      >
        {children}
        <ClosedNote store={store} date={date} />
        <Segments
          choices={RECORD_VIEWS}
          chosen={view}
          labelOf={(name) => (name === 'Trouble' && troubles ? `${name} (${troubles})` : name)}
          onChoose={setView}
        />
      </DayList>
      {opened && (
        <ReadingSheet
          showArrival
          recordId={opened.entry.recordId}
          items={logged}
          store={store}
          now={now}
          onClosed={() => setOpened(undefined)}
        />
      )}
    </>
  );
}
