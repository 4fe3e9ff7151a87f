import { createTransport } from 'nodemailer';
import { storeTimeAt, type Store } from '@storelog/domain/setup';
import { MINUTE, SECOND } from '@storelog/domain/time';
import { cardStatus, type VisitPrivate, type VisitPublic } from '@storelog/domain/visits';
import { VISITOR_TYPE_NAMES } from '@storelog/domain/wording';

export interface MailSettings {
  /** `smtp://` or `smtps://`, with any user and password. */
  url: string;
  /** Without it, a store's email comes from the store's own notification address. */
  from?: string;
}

export interface VisitEmail {
  to: string;
  subject: string;
  text: string;
  messageId: string;
}

/** Plain text, and of the private part only whether there is a card. */
export function visitEmail(store: Store, visit: VisitPublic, details: VisitPrivate): VisitEmail {
  const lines = [
    `A visitor signed in at ${store.name}.`,
    '',
    `Name: ${visit.name}`,
    `Company: ${visit.company}`,
    `Type: ${VISITOR_TYPE_NAMES[visit.visitorType]}`,
    `Time: ${visit.localDate} ${storeTimeAt(store, visit.inAt)}`,
    `Card: ${cardStatus(details, visit.cardExpired)}`,
  ];
  return {
    to: store.notifyEmail,
    subject: `Visitor at ${store.name}: ${visit.name}${visit.cardExpired ? ' (expired card)' : ''}`,
    text: lines.join('\n'),
    // The same at every attempt, so that a mail system can drop the copy that a crash may cause.
    messageId: `<visit-${visit.id}@storelog.invalid>`,
  };
}

/** Tablets read this, so it is our own wording. A mail server's may name its hosts and users. */
function failureText({ code, responseCode, message }: Error & { code?: string; responseCode?: number }): string {
  const isPassing = responseCode !== undefined && responseCode < 500;
  if (code === 'EAUTH' && isPassing) return `The mail server cannot take a sign-in just now (${responseCode}).`;
  if (code === 'EAUTH') return 'The mail server refused the user or password in SMTP_URL.';
  if (code === 'ETLS') return 'The mail server would not start TLS, and nothing is sent to it unencrypted.';
  if (responseCode) return `The mail server refused it (${responseCode}).`;
  // nodemailer gives every fault of the socket one code, which leaves only Node's wording to go by.
  if (/certificate/i.test(message)) return 'The mail server’s certificate is untrusted, expired or for another name.';
  return `The connection to the mail server failed (${code ?? 'no reason given'}).`;
}

function isLoopback(url: string): boolean {
  return /^(localhost|127(\.\d+){3}|\[::1\])$/i.test(new URL(url).hostname);
}

/** Gives null once the mail server has accepted the email, and otherwise why it has not. */
export async function sendEmail(
  settings: MailSettings,
  email: VisitEmail,
  cutOff: AbortSignal,
): Promise<string | null> {
  try {
    const transport = createTransport({
      url: settings.url,
      // No option in the address can turn this off.
      requireTLS: !isLoopback(settings.url),
      connectionTimeout: 30 * SECOND,
      socketTimeout: 5 * MINUTE,
    });
    await transport.sendMail({ ...email, from: settings.from ?? email.to, signal: cutOff });
    return null;
  } catch (error) {
    return failureText(error as Error);
  }
}
