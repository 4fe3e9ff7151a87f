import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { ADMIN_LOCK_AFTER } from '@storelog/domain/wire/auth';
import { LockedContext } from '../../hooks/LockedContext';
import { StayUnlockedContext } from '../../hooks/StayUnlockedContext';
import { useAppDispatch, useAppSelector } from '../../hooks/useApp';
import { useIdle } from '../../hooks/useIdle';
import { lockOnServer } from '../../state/office/lockOnServer';
import { lockChanged, selectOfficeOpen, selectSession } from '../../state/session/session';
import { SignInScreen } from '../SignInScreen';

interface AdminLockProps {
  children: ReactNode;
}

/** Head office may have been left open on a store's tablet, so it asks for the password when idle or reopened. */
export function AdminLock({ children }: AdminLockProps): ReactElement {
  const dispatch = useAppDispatch();
  const { login, token } = useAppSelector(selectSession) ?? {};
  const locked = !useAppSelector(selectOfficeOpen);
  const { idleMs, touch } = useIdle(ADMIN_LOCK_AFTER);
  const idle = idleMs >= ADMIN_LOCK_AFTER;

  useEffect(() => {
    if (!idle || !token) return;
    dispatch(lockChanged({ token, locked: true }));
    touch();
  }, [dispatch, idle, token, touch]);

  useEffect(() => (locked ? lockOnServer(dispatch) : undefined), [dispatch, locked]);

  const activity =
    Platform.OS === 'web' ? { onPointerDown: touch, onKeyDownCapture: touch, onWheel: touch } : { onTouchStart: touch };

  return (
    <View className="flex-1" {...activity}>
      <View aria-hidden={locked} className="absolute inset-0" style={{ display: locked ? 'none' : 'flex' }}>
        <LockedContext value={locked}>
          <StayUnlockedContext value={touch}>{children}</StayUnlockedContext>
        </LockedContext>
      </View>
      {locked && <SignInScreen lockedLogin={login} />}
    </View>
  );
}
