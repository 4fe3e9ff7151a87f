import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { MINUTE } from '@storelog/domain/time';
import { FormPage } from '../../components/forms/FormPage';
import { PasswordForm } from '../../components/forms/PasswordForm';
import { SignOutButton } from '../../components/forms/SignOutButton';
import { Txt } from '../../components/primitives/Txt';
import { LockedContext } from '../../hooks/LockedContext';
import { useAppDispatch, useAppSelector } from '../../hooks/useApp';
import { useIdle } from '../../hooks/useIdle';
import { selectSession } from '../../state/session/session';
import { confirmPassword } from '../../state/session/signIn';

const LOCK_AFTER = 15 * MINUTE;

interface AdminLockProps {
  children: ReactNode;
}

/** Head office may have been left open on a store's tablet, so it asks for the password when idle or reopened. */
export function AdminLock({ children }: AdminLockProps): ReactElement {
  const dispatch = useAppDispatch();
  const session = useAppSelector(selectSession);
  const { idleMs, touch } = useIdle(LOCK_AFTER);
  const restored = useAppSelector((state) => !state.session.fresh);
  const [latched, setLatched] = useState(restored);
  const idle = idleMs >= LOCK_AFTER;
  const locked = latched || idle || Boolean(session?.ended);

  // A touch ends idleness, but only the password ends the lock.
  useEffect(() => {
    if (idle) setLatched(true);
  }, [idle]);

  async function unlock(password: string): Promise<void> {
    await dispatch(confirmPassword(password));
    touch();
    setLatched(false);
  }

  const activity =
    Platform.OS === 'web' ? { onPointerDown: touch, onKeyDownCapture: touch, onWheel: touch } : { onTouchStart: touch };

  return (
    <>
      <View
        aria-hidden={locked}
        className="absolute inset-0"
        style={{ display: locked ? 'none' : 'flex' }}
        {...activity}
      >
        <LockedContext value={locked}>{children}</LockedContext>
      </View>
      {locked && (
        <FormPage title="Head office is locked" action={<SignOutButton />}>
          <Txt tone="muted">{`Enter the password for ${session?.login} to go on.`}</Txt>
          <PasswordForm action="Unlock" onSubmit={unlock} />
        </FormPage>
      )}
    </>
  );
}
