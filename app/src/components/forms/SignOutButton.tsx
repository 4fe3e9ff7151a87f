import { deviceCode } from '@storelog/domain/deviceCode';
import { counted } from '@storelog/domain/wording';
import { useState, type ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/useApp';
import { selectWaitingCount } from '../../state/selectors';
import { selectStoreId } from '../../state/session/session';
import { signOut } from '../../state/session/signIn';
import { IconButton } from '../primitives/IconButton';
import { Txt } from '../primitives/Txt';
import { PasswordDialog } from './PasswordDialog';

export function SignOutButton(): ReactElement {
  const [asking, setAsking] = useState(false);
  const waiting = useAppSelector((state) => (asking ? selectWaitingCount(state) : 0));
  const isTablet = useAppSelector(selectStoreId) !== null;
  const dispatch = useAppDispatch();
  const [code] = useState(() => deviceCode(dispatch((_dispatch, _getState, { deviceId }) => deviceId)));
  return (
    <>
      <IconButton icon="logout" label="Sign out" onPress={() => setAsking(true)} />
      {asking && (
        <PasswordDialog
          title="Sign out?"
          action="Sign out"
          onSubmit={(password) => dispatch(signOut(password))}
          onClose={() => setAsking(false)}
        >
          {isTablet && <Txt tone="muted">{`Head office knows this as tablet ${code}.`}</Txt>}
          {waiting > 0 && (
            <Txt tone="waiting">{`${counted(waiting, 'record')} not sent yet. Nothing is erased: sending goes on when this store signs in here again.`}</Txt>
          )}
        </PasswordDialog>
      )}
    </>
  );
}
