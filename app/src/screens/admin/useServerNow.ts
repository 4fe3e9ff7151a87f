import { MINUTE } from '@storelog/domain/time';
import { useState } from 'react';
import { useAppDispatch } from '../../hooks/useApp';
import { useNow } from '../../hooks/useNow';

/** The server's time, to the minute. By a device's clock that is fast, checks not yet due would show as missed. */
export function useServerNow(): number {
  const dispatch = useAppDispatch();
  const [serverNow] = useState(() => dispatch((_dispatch, _getState, context) => context.serverNow));
  return useNow(MINUTE, serverNow);
}
