import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { describe, test, type TestContext } from 'node:test';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { ADMIN, storelog } from '../testing/built';
import { headOffice, succeeded, tokenFor } from '../testing/client';
import { eventually, scratchFolder, visitAt } from '../testing/testStore';

const LOOPBACK = '127.0.0.1';

/** This machine's own address on its network, which is as far away as a test's mail server can be. */
const OWN_ADDRESS = Object.values(networkInterfaces())
  .flat()
  .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;

const [keyFile, certificateFile] = ['key.pem', 'certificate.pem'].map((name) => join(scratchFolder(), name));
execFileSync(
  'openssl',
  [
    ...'req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=mail -addext'.split(' '),
    `subjectAltName=IP:${OWN_ADDRESS ?? LOOPBACK}`,
    ...['-keyout', keyFile, '-out', certificateFile],
  ],
  { stdio: 'ignore' },
);

const NO_TLS = { disabledCommands: ['STARTTLS'] };

/** A mail server that asks for a password, and notes all that it is told and whether that came under TLS. */
async function mailServerAt(t: TestContext, host: string, options: SMTPServerOptions = {}) {
  const heard: string[] = [];
  const hear = (what: string, { secure }) => heard.push(`${what} ${secure ? 'under TLS' : 'in the clear'}`);
  const smtp = new SMTPServer({
    key: readFileSync(keyFile),
    cert: readFileSync(certificateFile),
    allowInsecureAuth: true,
    authOptional: true,
    disableReverseLookup: true,
    closeTimeout: 1,
    onAuth({ username, password }, session, done) {
      hear(`${username}:${password}`, session);
      done(null, { user: username });
    },
    onData(message, session, done) {
      hear(`mail for ${session.envelope.rcptTo[0].address}`, session);
      message.on('end', done).resume();
    },
    ...options,
  }).on('error', () => {});
  const listener = smtp.listen(0, host);
  await once(listener, 'listening');
  t.after(() => new Promise((resolve) => smtp.close(resolve)));
  return { place: `${host}:${listener.address().port}`, heard };
}

/** Runs `storelog serve` with that mail server, and signs a visitor in. Gives `sent`, or why it was not. */
async function emailThrough(t: TestContext, url: string, { trusted = true, notifyEmail = 'store@example.com' } = {}) {
  const program = storelog(t, scratchFolder(), { SMTP_URL: url, NODE_EXTRA_CA_CERTS: trusted ? certificateFile : '' });
  await program.run(['admin', ADMIN.login], ADMIN.password);
  const { call } = await program.serve();
  const { token } = await headOffice(call, await tokenFor(call, ADMIN.login, ADMIN.password)).createStore({
    notifyEmail,
  });
  let visit = await succeeded(call('POST', '/visits', { token, body: visitAt(Date.now()) }));
  await eventually('the email has been tried', async () => {
    [visit] = await succeeded(call('GET', '/visits?onSite=true', { token }));
    return visit.emailStatus !== 'pending';
  });
  return visit.emailError ?? visit.emailStatus;
}

for (const [kind, scheme, options] of [
  ['STARTTLS', 'smtp', {}],
  ['implicit TLS', 'smtps', { secure: true }],
] as const) {
  test(`with ${kind}, the password and the email go only to a mail server whose certificate is trusted`, async (t) => {
    const { place, heard } = await mailServerAt(t, OWN_ADDRESS ?? LOOPBACK, options);
    const url = `${scheme}://storelog:p%2Fss%23word@${place}`;
    assert.match(await emailThrough(t, url, { trusted: false }), /certificate is untrusted/);
    assert.deepEqual(heard, []);
    assert.equal(await emailThrough(t, url), 'sent');
    assert.deepEqual(heard, ['storelog:p/ss#word under TLS', 'mail for store@example.com under TLS']);
  });
}

describe('a mail server on the network that offers no TLS', { skip: !OWN_ADDRESS && 'needs a network address' }, () => {
  for (const [what, user, query] of [
    ['no password', 'storelog:secret@', ''],
    ['no email', '', ''],
    [
      'nothing, whatever options its address has',
      'storelog:secret@',
      '?requireTLS=false&ignoreTLS=true&opportunisticTLS=true',
    ],
  ]) {
    test(`is sent ${what}, and the reason says so`, async (t) => {
      const { place, heard } = await mailServerAt(t, OWN_ADDRESS, NO_TLS);
      assert.match(await emailThrough(t, `smtp://${user}${place}${query}`), /would not start TLS/);
      assert.deepEqual(heard, []);
    });
  }
});

test('a mail server on loopback needs no TLS unless its address asks for it, and mail goes to any script', async (t) => {
  const { place, heard } = await mailServerAt(t, LOOPBACK, NO_TLS);
  assert.match(await emailThrough(t, `smtp://${place}?requireTLS=true`), /would not start TLS/);
  assert.equal(await emailThrough(t, `smtp://storelog:secret@${place}`, { notifyEmail: 'zoë@example.com' }), 'sent');
  assert.deepEqual(heard, ['storelog:secret in the clear', 'mail for zoë@example.com in the clear']);
});

test('a mail server that cannot check a sign-in just now is told apart from a wrong password', async (t) => {
  for (const [responseCode, reason] of [
    [454, 'The mail server cannot take a sign-in just now (454).'],
    [535, 'The mail server refused the user or password in SMTP_URL.'],
  ]) {
    const onAuth = (_auth, _session, done) => done(Object.assign(new Error('No'), { responseCode }));
    const { place } = await mailServerAt(t, LOOPBACK, { ...NO_TLS, onAuth });
    assert.equal(await emailThrough(t, `smtp://storelog:secret@${place}`), reason);
  }
});
