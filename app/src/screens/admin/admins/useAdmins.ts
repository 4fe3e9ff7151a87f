import type { Admin } from '@storelog/domain/wire/admins';
import { useAppSelector } from '../../../hooks/useApp';
import { useAdminsQuery } from '../../../state/office/adminsApi';
import { selectSession } from '../../../state/session/session';

interface Admins {
  admins?: Admin[];
  /** The one who is signed in. */
  me?: Admin;
  problem?: string;
}

export function useAdmins(): Admins {
  const login = useAppSelector((state) => selectSession(state)?.login);
  const { data: admins, error } = useAdminsQuery();
  return { admins, me: admins?.find(({ email }) => email === login), problem: error?.message };
}
