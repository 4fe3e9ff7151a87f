import { useState, type ReactElement } from 'react';
import type { Admin } from '@storelog/domain/wire/admins';
import { ListPage } from '../../../components/primitives/ListPage';
import { useAdmins } from '../admins/useAdmins';
import { EmailsForm } from './EmailsForm';

export function EmailsScreen(): ReactElement {
  const { me, problem } = useAdmins();
  // The lock empties every answer, and must not take the form's choices with it.
  const [admin, setAdmin] = useState<Admin>();
  if (me && !admin) setAdmin(me);
  return admin ? <EmailsForm admin={admin} /> : <ListPage title="My emails" problem={problem} />;
}
