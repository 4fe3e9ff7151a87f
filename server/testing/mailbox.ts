import { simpleParser, type ParsedMail } from 'mailparser';
import { startLoopbackSmtp } from '../demo/loopbackSmtp';

/** A real SMTP server on a loopback port, which keeps what it accepts. */
export async function startMailbox() {
  const messages: ParsedMail[] = [];
  const held: (() => void)[] = [];
  let mode: 'accept' | 'refuse' | 'stall' = 'accept';

  function become(next: typeof mode) {
    mode = next;
    for (const release of held.splice(0)) release();
  }

  const smtp = await startLoopbackSmtp(async (message) => void messages.push(await simpleParser(message)), {
    onRcptTo: function answer(address, session, done) {
      if (mode === 'stall') held.push(() => answer(address, session, done));
      else done(mode === 'refuse' ? Object.assign(new Error('Try later'), { responseCode: 451 }) : undefined);
    },
  });

  return {
    url: smtp.url,
    /** Every accepted message, parsed by mailparser, oldest first. */
    messages,
    /** Accepts mail, including any that is stalled. This is how it starts. */
    accept: () => become('accept'),
    /** Answers 451 to all mail, including any that is stalled. */
    refuse: () => become('refuse'),
    /** Leaves senders waiting for an answer until `accept` or `refuse`. */
    stall: () => become('stall'),
    /** How many senders are being kept waiting. */
    stalled: () => held.length,
    close: smtp.close,
  };
}
