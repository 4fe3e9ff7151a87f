import type { Admin } from '@storelog/domain/wire/admins';

export function emailsText({ alerts, digest }: Admin): string {
  if (alerts) return digest ? 'Urgent alerts and the morning digest' : 'Urgent alerts only';
  return digest ? 'The morning digest only' : 'No emails';
}
