import type { DateRange } from '@storelog/domain/dateSpans';
import { MINUTE } from '@storelog/domain/time';
import { useContext, useEffect, useState } from 'react';
import { LockedContext } from '../../hooks/LockedContext';
import { useAppDispatch, useAppSelector } from '../../hooks/useApp';
import type { ApiFault } from '../../services/api';
import { selectConnection, selectWaitingCount } from '../../state/selectors';
import { selectSession } from '../../state/session/session';
import { signedCall } from '../../state/session/signedCall';
import type { AppThunk } from '../../state/store';

interface Report {
  html: string;
  /** How many of this tablet's records were still waiting to send when it was asked for. */
  lacks: number;
}

interface ReportRequest {
  report?: Report;
  fault?: ApiFault;
  retry(): void;
}

function fetchReport(query: DateRange & { storeId: string }, signal: AbortSignal): AppThunk<Report> {
  return async (dispatch, getState) => {
    const lacks = selectWaitingCount(getState());
    const request = { url: '/report', params: query, responseType: 'text', timeout: 2 * MINUTE, signal } as const;
    return { html: await dispatch(signedCall<string>(request)), lacks };
  };
}

/**
 * A report stays as it was made, so that it does not move under its reader. It is made again once this tablet has sent
 * all that it lacked, and it is dropped while head office is locked.
 */
export function useReport(storeId: string, { from, to }: DateRange): ReportRequest {
  const dispatch = useAppDispatch();
  const locked = useContext(LockedContext);
  const isWaiting = useAppSelector(selectWaitingCount) > 0;
  const { offline } = useAppSelector(selectConnection);
  const token = useAppSelector(selectSession)?.token;
  const [attempt, setAttempt] = useState(0);
  const [outcome, setOutcome] = useState<Omit<ReportRequest, 'retry'>>({});

  useEffect(() => {
    if (locked) return;
    const asking = new AbortController();
    void dispatch(fetchReport({ storeId, from, to }, asking.signal))
      .then(
        (report) => ({ report }),
        (fault: ApiFault) => ({ fault }),
      )
      .then((next) => asking.signal.aborted || setOutcome(next));
    return () => {
      asking.abort();
      setOutcome({});
    };
  }, [dispatch, storeId, from, to, locked, isWaiting, token, attempt]);

  const retry = (): void => setAttempt(attempt + 1);
  const [wasOffline, setWasOffline] = useState(offline);
  if (wasOffline !== offline) {
    setWasOffline(offline);
    if (!offline && outcome.fault) retry();
  }
  return { ...outcome, retry };
}
