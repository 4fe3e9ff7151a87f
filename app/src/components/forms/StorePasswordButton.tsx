import { useState, type ReactElement } from 'react';
import { useAppDispatch } from '../../hooks/useApp';
import { confirmPassword } from '../../state/session/signIn';
import { Button } from '../primitives/Button';
import { IconButton } from '../primitives/IconButton';
import { PasswordDialog } from './PasswordDialog';

interface StorePasswordButtonProps {
  iconOnly?: boolean;
}

/** Renews a store's sign-in that the server has ended. */
export function StorePasswordButton({ iconOnly }: StorePasswordButtonProps): ReactElement {
  const dispatch = useAppDispatch();
  const [asking, setAsking] = useState(false);
  return (
    <>
      {iconOnly ? (
        <IconButton label="Enter password" icon="login" onPress={() => setAsking(true)} />
      ) : (
        <Button label="Enter password" kind="plain" onPress={() => setAsking(true)} />
      )}
      {asking && (
        <PasswordDialog
          title="Store password"
          action="Continue"
          onSubmit={(password) => dispatch(confirmPassword(password))}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
