import { useIsFocused } from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import { useContext, useEffect, useState } from 'react';
import { SECOND } from '@storelog/domain/time';
import { LockedContext } from '../../hooks/LockedContext';
import { useAdminCall } from './useAdminCall';

const RETRY_AFTER = 3 * SECOND;

export interface AdminRead<Answer> {
  data?: Answer;
  problem?: string;
  reload: () => void;
}

/**
 * What the API answers at `url`, held in memory only. It is read whenever the screen comes into view, again after a
 * failure, and every `refreshMs` if that is given. A failed refresh keeps what is on screen.
 */
export function useAdminRead<Answer>(url: string, refreshMs?: number): AdminRead<Answer> {
  const call = useAdminCall();
  const focused = useIsFocused();
  const locked = useContext(LockedContext);
  const [held, setHeld] = useState<{ url: string; data?: Answer; problem?: string }>({ url });
  const [reloads, setReloads] = useState(0);

  useEffect(() => {
    if (!focused || locked) return;
    let wanted = true;
    let timer: ReturnType<typeof setTimeout> | undefined;

    async function read(): Promise<void> {
      try {
        const data = await call<Answer>({ url });
        if (!wanted) return;
        setHeld((last) => (isEqual(last, { url, data }) ? last : { url, data }));
        if (refreshMs) timer = setTimeout(read, refreshMs);
      } catch (error) {
        if (!wanted) return;
        setHeld((last) => ({ url, data: last.url === url ? last.data : undefined, problem: (error as Error).message }));
        timer = setTimeout(read, RETRY_AFTER);
      }
    }

    void read();
    return () => {
      wanted = false;
      clearTimeout(timer);
    };
  }, [call, url, refreshMs, focused, locked, reloads]);

  const { data, problem } = held.url === url ? held : { data: undefined, problem: undefined };
  return { data, problem, reload: () => setReloads((count) => count + 1) };
}
