import { createTransport } from 'nodemailer';
import { encodeWord } from 'nodemailer/lib/mime-funcs';
import { MINUTE, SECOND } from '@storelog/domain/time';
import type { Message } from './emails';

export interface MailSettings {
  /** `smtp://` or `smtps://`, with any user and password. */
  url: string;
  /** Without it, an email comes from the address that it goes to. */
  from?: string;
}

interface SendFailure {
  reason: string;
  /** Set if the mail server works, but will not take mail for this address. */
  refusedAddress: string | null;
}

type SmtpError = Error & { code?: string; responseCode?: number; command?: string };

/** Tablets read this, so it is our own wording. A mail server's may name its hosts and users. */
function failureText({ code, responseCode, message }: SmtpError): string {
  const isPassing = responseCode !== undefined && responseCode < 500;
  if (code === 'EAUTH' && isPassing) return `The mail server cannot take a sign-in just now (${responseCode}).`;
  if (code === 'EAUTH') return 'The mail server refused the user or password in SMTP_URL.';
  if (code === 'ETLS') return 'The mail server would not start TLS, and nothing is sent to it unencrypted.';
  if (responseCode) return `The mail server refused it (${responseCode}).`;
  // nodemailer gives every fault of the socket one code, which leaves only Node's wording to go by.
  if (/certificate/i.test(message)) return 'The mail server’s certificate is untrusted, expired or for another name.';
  return `The connection to the mail server failed (${code ?? 'no reason given'}).`;
}

function refusesAddress({ command, responseCode = 0 }: SmtpError): boolean {
  // 530 asks for a sign-in, whoever the email is for.
  return command === 'RCPT TO' && responseCode >= 500 && responseCode !== 530;
}

/** nodemailer leaves ASCII as it is, and a reader would decode a name that looks like `=?utf-8?q?…?=`. */
function literally(subject: string): string {
  return subject.includes('=?') ? encodeWord(subject, 'B', 52) : subject;
}

function isLoopback(url: string): boolean {
  return /^(localhost|127(\.\d+){3}|\[::1\])$/i.test(new URL(url).hostname);
}

/** Gives null once the mail server has accepted the email, and otherwise why it has not. */
export async function sendEmail(
  settings: MailSettings,
  id: string,
  message: Message,
  cutOff: AbortSignal,
): Promise<SendFailure | null> {
  try {
    const transport = createTransport({
      url: settings.url,
      // No option in the address can turn this off.
      requireTLS: !isLoopback(settings.url),
      connectionTimeout: 30 * SECOND,
      socketTimeout: 5 * MINUTE,
    });
    await transport.sendMail({
      ...message,
      subject: literally(message.subject),
      from: settings.from ?? message.to,
      // The same at every attempt, so that a mail system can drop the copy that a crash may cause.
      messageId: `<${id}@storelog.invalid>`,
      // RFC 3834: no out-of-office replies.
      headers: { 'Auto-Submitted': 'auto-generated' },
      signal: cutOff,
    });
    return null;
  } catch (error) {
    const fault = error as SmtpError;
    return { reason: failureText(fault), refusedAddress: refusesAddress(fault) ? message.to : null };
  }
}
