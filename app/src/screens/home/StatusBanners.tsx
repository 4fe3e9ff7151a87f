import { counted } from '@storelog/domain/wording';
import type { ReactElement } from 'react';
import { IconButton } from '../../components/primitives/IconButton';
import { StorePasswordButton } from '../../components/forms/StorePasswordButton';
import { useAppDispatch, useAppSelector } from '../../hooks/useApp';
import { useWindowSize } from '../../hooks/useWindowSize';
import { noticeDismissed } from '../../state/queue/notices';
import { selectConnection, selectNotices, selectSetup, selectWaitingCount } from '../../state/selectors';
import { selectSession } from '../../state/session/session';
import { Banner } from './Banner';
import { ClockBanner } from './ClockBanner';

/** Where things stand: the connection, the sign-in, the clock and any refusals. */
export function StatusBanners(): ReactElement {
  const { offline, unavailable, slow, clockWrong, clockBehind, unreadable } = useAppSelector(selectConnection);
  const store = useAppSelector(selectSetup)?.store;
  const waiting = useAppSelector(selectWaitingCount);
  const notices = useAppSelector(selectNotices);
  const ended = useAppSelector((state) => selectSession(state)?.ended);
  const { isTablet } = useWindowSize();
  const dispatch = useAppDispatch();
  const waitingText =
    waiting > 0 ? `${counted(waiting, 'record')} waiting to send.` : 'Records are kept here and sent later.';
  const outage = offline ? 'Offline.' : unavailable && 'Head office is not taking records just now.';
  // One at a time, so that refusals never push the checks off the screen. Those that can be dismissed come first.
  const notice = notices.find(({ dismissable }) => dismissable) ?? notices.at(0);
  return (
    <>
      {/* With the sign-in ended the tablet makes no calls, so it cannot tell whether it is offline. */}
      {outage && !ended && <Banner tone="waiting" icon="cloud-off" text={`${outage} Keep logging. ${waitingText}`} />}
      {!outage && !ended && slow && waiting > 0 && <Banner tone="waiting" icon="cloud-upload" text={waitingText} />}
      {ended && (
        <Banner tone="fault" icon="lock" text={`The store’s password is needed again. ${waitingText}`}>
          <StorePasswordButton iconOnly={!isTablet} />
        </Banner>
      )}
      {store && (clockWrong || clockBehind) && <ClockBanner store={store} canTake={clockWrong} />}
      {unreadable && (
        <Banner
          tone="fault"
          icon="error-outline"
          text="A saved record cannot be read just now. It is being kept. Tell head office."
        />
      )}
      {notice && (
        <Banner
          tone="fault"
          icon="error-outline"
          text={notices.length > 1 ? `${notice.text} (1 of ${notices.length})` : notice.text}
        >
          {notice.dismissable && (
            <IconButton icon="close" label="Dismiss" onPress={() => dispatch(noticeDismissed(notice.key))} />
          )}
        </Banner>
      )}
    </>
  );
}
