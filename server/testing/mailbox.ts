import { simpleParser, type ParsedMail } from 'mailparser';
import { startLoopbackSmtp } from '../demo/loopbackSmtp';

/** A real SMTP server on a loopback port, which keeps what it accepts. It refuses `unknown.example`, and stalls `slow.example`. */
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
      const refuse = (responseCode: number) => done(Object.assign(new Error('Refused'), { responseCode }));
      if (mode === 'stall' || address.address.endsWith('@slow.example'))
        held.push(() => answer(address, session, done));
      else if (mode === 'refuse') refuse(451);
      else if (address.address.endsWith('@unknown.example')) refuse(550);
      else done();
    },
  });

  return {
    url: smtp.url,
    /** Every accepted message, parsed by mailparser, oldest first. */
    messages,
    /** Those of one kind, such as `visit`. */
    ofKind: (kind: string) => messages.filter(({ messageId }) => messageId?.startsWith(`<${kind}-`)),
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
