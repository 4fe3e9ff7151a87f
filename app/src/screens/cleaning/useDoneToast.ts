import { useLayoutEffect, useRef } from 'react';
import { useAppSelector } from '../../hooks/useApp';
import { useToasts } from '../../hooks/useToasts';
import { selectNotices } from '../../state/selectors';

/** Shows a toast, and takes it back if head office then answers that the work does not count. */
export function useDoneToast(): (message: string) => void {
  const toasts = useToasts();
  const noticeCount = useAppSelector((state) => selectNotices(state).length);
  const countBefore = useRef(noticeCount);

  useLayoutEffect(() => {
    if (noticeCount > countBefore.current) toasts.clear();
    countBefore.current = noticeCount;
  }, [noticeCount, toasts]);

  return toasts.show;
}
