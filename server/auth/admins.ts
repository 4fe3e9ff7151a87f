import { sql } from 'kysely';
import type { Admin } from '@storelog/domain/wire/admins';
import type { Queries } from '../database/tables';

type AdminRow = Omit<Admin, 'timeZone'> & { timeZone: string | null };

async function adminRows(queries: Queries): Promise<AdminRow[]> {
  const rows = await queries
    .selectFrom('accounts')
    .leftJoin('admin_emails', 'admin_emails.login', 'accounts.login')
    .select(['accounts.login as email', 'alerts', 'digest', 'time_zone as timeZone'])
    .where('role', '=', 'admin')
    .orderBy('accounts.login')
    .execute();
  return rows.map((row) => ({ ...row, alerts: row.alerts !== 0, digest: row.digest !== 0 }));
}

/** Of two zones with as many stores, the first by name. */
async function zoneOfMostStores(queries: Queries): Promise<string> {
  const { rows } = await sql<{ zone: string }>`
    select json(record) ->> 'timeZone' as zone from stores group by 1 order by count(*) desc, 1 limit 1`.execute(
    queries,
  );
  return rows[0]?.zone ?? 'UTC';
}

export async function allAdmins(queries: Queries): Promise<Admin[]> {
  const [rows, usualZone] = [await adminRows(queries), await zoneOfMostStores(queries)];
  return rows.map((row) => ({ ...row, timeZone: row.timeZone ?? usualZone }));
}

export async function adminWithEmail(queries: Queries, email: string): Promise<Admin | undefined> {
  return (await allAdmins(queries)).find((admin) => admin.email === email);
}

/** The emails of the admins who want to hear of what is urgent. */
export async function alertedAdmins(queries: Queries): Promise<string[]> {
  return (await adminRows(queries)).flatMap(({ email, alerts }) => (alerts ? email : []));
}
