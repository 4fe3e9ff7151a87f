import { MINUTE } from '@storelog/domain/time';
import { useNow } from '../../hooks/useNow';

/** The server's time, to the minute. By a device's clock that is fast, checks not yet due would show as missed. */
export function useServerNow(): number {
  return useNow(MINUTE, 'serverNow');
}
