import assert from 'node:assert/strict';
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { isOpen, slotsAround } from '@storelog/domain/schedule';
import { storeDateAt } from '@storelog/domain/setup';
import { version } from '../../package.json';
import { storelog } from '../testing/built';
import { succeeded, tokenFor } from '../testing/client';
import { freePort } from '../testing/freePort';
import { eventually, scratchFolder, visitAt } from '../testing/testStore';

test('--version and --help work, and make no files', async (t) => {
  const folder = scratchFolder();
  assert.equal((await storelog(t, folder).run(['--version'])).stdout, `${version}\n`);
  assert.match(
    (await storelog(t, folder).run(['--help'])).stdout,
    /serve[^]*admin <email>[^]*backup <file>[^]*DATABASE_URL/,
  );
  assert.deepEqual(readdirSync(folder), []);
});

test('a new server has no accounts until the admin command makes one, and a reset ends its sign-ins', async (t) => {
  const program = storelog(t, scratchFolder());
  const { call, output, stop } = await program.serve();
  assert.match(output.stdout, /no admin yet/);
  assert.match((await program.run(['admin', 'it@example.com'], 'short\n')).stderr, /^Password must be at least 8/);
  await program.run(['admin', 'IT@example.com'], ' first password \r\n');
  const token = await tokenFor(call, 'it@example.com', ' first password ');
  assert.deepEqual((await call('GET', '/admin/stores', { token })).body, []);

  await program.run(['admin', 'it@example.com'], 'second password');
  assert.equal((await call('GET', '/admin/stores', { token })).status, 401);
  await tokenFor(call, 'it@example.com', 'second password');
  assert.equal((await stop()).status, 0);
});

test('a wrong setting, a busy port or an unreadable database stops start-up with one line of advice', async (t) => {
  const folder = scratchFolder();
  const running = await storelog(t, folder).serve();
  mkdirSync(join(folder, 'damaged'));
  writeFileSync(join(folder, 'damaged/storelog.db'), 'This is not a database, though it is named like one.');
  const cases: [Record<string, string>, RegExp][] = [
    [{ PORT: 'eighty' }, /^PORT must be a whole number/],
    [{ SMTP_URL: 'user:hunter22@127.0.0.1' }, /^SMTP_URL must look like/],
    [{ MAIL_FROM: 'storelog' }, /^MAIL_FROM must look like/],
    [{ VISITOR_RETENTION_DAYS: '0' }, /^VISITOR_RETENTION_DAYS must be a whole number of days/],
    [{ TRUST_PROXY: 'true' }, /^TRUST_PROXY must list/],
    [{ DATABASE_URL: 'mysql://user:hunter22@127.0.0.1/db' }, /^DATABASE_URL must look like/],
    [{ DATABASE_URL: `postgres://user:hunter22@127.0.0.1:${await freePort()}/db` }, /Check that it is running/],
    [{ PORT: new URL(running.url).port }, /^Port \d+ is in use/],
    [{ DATA_DIR: 'damaged' }, /not a database.*restore a backup/],
    [{ DATA_DIR: 'damaged/storelog.db/inside' }, /Check DATA_DIR/],
  ];
  for (const [settings, advice] of cases) {
    const { status, stderr } = await storelog(t, folder, settings).run(['serve']);
    assert.match(stderr, advice);
    assert.deepEqual([status, stderr.trim().split('\n').length, stderr.includes('hunter22')], [1, 1, false], stderr);
  }
});

test('the demo has checks due in the user’s zone, saves its mail, keeps its sign-ins and ignores real settings', async (t) => {
  const folder = scratchFolder();
  const real = { DATA_DIR: 'real', DATABASE_URL: 'not even read', SMTP_URL: 'not even read' };
  const program = storelog(t, folder, { ...real, TZ: 'Asia/Kathmandu' });
  const first = await program.serve('--demo');
  const printed = (label: string) => new RegExp(`^${label}: +(.+)$`, 'm').exec(first.output.stdout)![1];
  const token = await tokenFor(first.call, printed('Store ID'), printed('Store password'));
  const adminToken = await tokenFor(first.call, printed('Admin email'), printed('Admin password'));

  const [store, units] = await Promise.all(
    ['/store', '/units'].map((path) => succeeded(first.call('GET', path, { token }))),
  );
  assert.match(store.timeZone, /^Asia\/Kath?mandu$/);
  const now = Date.now();
  assert.ok(slotsAround(store, units, storeDateAt(store, now)).some((slot) => isOpen(slot, now)));

  await succeeded(first.call('POST', '/visits', { token, body: visitAt(Date.now()) }));
  const mailFolder = printed('Mail folder');
  for (const words of [/Name: Priya Raman/, /^Subject: .*Urgent/m]) {
    await eventually(`an email has ${words}`, async () =>
      readdirSync(mailFolder).some((file) => words.test(readFileSync(join(mailFolder, file), 'utf8'))),
    );
  }

  await first.call('PATCH', `/admin/stores/${store.id}`, {
    token: adminToken,
    body: { password: 'changed in the demo' },
  });
  const own = { email: 'lee@example.com', password: 'my own password' };
  await succeeded(first.call('POST', '/admin/admins', { token: adminToken, body: own }));
  const ownToken = await tokenFor(first.call, own.email, own.password);
  await succeeded(first.call('DELETE', `/admin/admins/${printed('Admin email')}`, { token: ownToken }));
  assert.deepEqual([(await first.stop('SIGINT')).status, first.output.stderr], [0, '']);
  const second = await program.serve('--demo');
  assert.equal((await second.call('GET', '/admin/admins', { token: ownToken })).body.length, 1, 'one stays removed');
  await tokenFor(second.call, printed('Store ID'), printed('Store password'));
  assert.equal((await second.call('GET', '/admin/stores', { token: ownToken })).body.length, 5);
  assert.deepEqual(readdirSync(folder), ['storelog-demo']);
});
