import { useState, type ReactElement } from 'react';
import type { Admin } from '@storelog/domain/wire/admins';
import { ListPage } from '../../../components/primitives/ListPage';
import { useAppSelector } from '../../../hooks/useApp';
import { useAdminsQuery } from '../../../state/office/emailsApi';
import { selectSession } from '../../../state/session/session';
import { EmailsForm } from './EmailsForm';

export function EmailsScreen(): ReactElement {
  const login = useAppSelector((state) => selectSession(state)?.login);
  const { data: admins, error } = useAdminsQuery();
  // The lock empties every answer, and must not take the form's choices with it.
  const [admin, setAdmin] = useState<Admin>();
  const found = admins?.find(({ email }) => email === login);
  if (found && !admin) setAdmin(found);
  return admin ? <EmailsForm admin={admin} /> : <ListPage title="My emails" problem={error?.message} />;
}
