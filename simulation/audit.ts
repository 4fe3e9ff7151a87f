import { datesFrom, weekKeyOf } from '@storelog/domain/calendar';
import type { CleaningRecord, TempCheck } from '@storelog/domain/records';
import { DAY } from '@storelog/domain/time';
import type { VisitPublic } from '@storelog/domain/visits';
import type { SetAsideEntry, VisitDetail } from '@storelog/domain/wire/answers';
import { isDeepStrictEqual } from 'node:util';
import { succeeded } from '../server/testing/client';
import type { Device } from './device';
import { owedBy, type Plan } from './owed';
import { PRIVATE, type World } from './world';

function groupBy<Item>(items: Item[], keyOf: (item: Item) => string | null) {
  const groups = new Map<string | null, Item[]>();
  for (const item of items) groups.set(keyOf(item), [...(groups.get(keyOf(item)) ?? []), item]);
  return (key: string) => groups.get(key) ?? [];
}

const holds = (kept: object, entered: object) => isDeepStrictEqual(kept, { ...kept, ...entered });

/** Compares the ledger with what an admin can read, the mailbox and the tablets. Gives every broken promise. */
export async function audit(world: World, plan: Plan, devices: Device[]) {
  const { chain, clock, storeId } = world;
  const broken = world.surprises.map((surprise) => `Unexpected answer: ${surprise}`);
  const read = (path: string) => succeeded(chain.inject('GET', path, { token: chain.admin.token }));
  async function list<Item>(path: string, keys: string[]) {
    const items: Item[] = [];
    for (const key of keys) items.push(...(await read(`${path}=${key}&storeId=${storeId}`)));
    return items;
  }

  const utcDate = (instant: number) => new Date(instant).toISOString().slice(0, 10);
  const dates = datesFrom(utcDate(plan.store[0].at - 2 * DAY), utcDate(clock.now + 2 * DAY));
  const records = [
    ...(await list<TempCheck>('/checks?date', dates)),
    ...(await list<CleaningRecord>('/cleaning?period', [...dates, ...new Set(dates.map(weekKeyOf))])),
  ];
  const setAside = await list<SetAsideEntry>('/admin/set-aside?date', dates);
  const visits = await list<VisitPublic>('/visits?date', dates);
  const owed = owedBy(plan, clock.now);
  const recordsFor = groupBy(records, ({ id }) => id);
  const submissions = [
    ...records.filter(({ status }) => status === 'done'),
    ...setAside.map(({ recordId, sent }) => ({ ...sent, id: recordId })),
  ];
  const copiesOf = groupBy(submissions, ({ submissionId }) => submissionId);

  for (const [submissionId, { recordId, at, entered, unfinished }] of world.work) {
    const copies = copiesOf(submissionId);
    const what = `${recordId}, entered at ${new Date(at).toISOString()}`;
    if (copies.length === 0) broken.push(`Lost: ${what}`);
    else if (copies.length > 1) broken.push(`Doubled: ${what}`);
    else if (!holds(copies[0], { ...entered, id: recordId })) broken.push(`Altered: ${what}`);
    const window = owed.get(recordId);
    const onTime = window && window.opensAt <= at && at < window.closesAt && !unfinished;
    if (onTime && recordsFor(recordId)[0]?.status === 'missed') broken.push(`Missed though on time: ${what}`);
  }
  for (const { id, submissionId } of submissions) {
    if (!world.work.has(submissionId!)) broken.push(`Never confirmed: ${id}`);
  }
  for (const id of owed.keys()) {
    if (recordsFor(id).length !== 1) broken.push(`Owed, without exactly one record: ${id}`);
  }
  for (const { id, status } of records) {
    if (status === 'missed' && !owed.has(id)) broken.push(`Missed though not owed: ${id}`);
  }

  const visitsWith = groupBy(visits, ({ id }) => id);
  for (const [id, { name, details }] of world.visits) {
    const copies = visitsWith(id);
    if (copies.length !== 1) {
      broken.push(`${copies.length ? 'Doubled' : 'Lost'}: visit ${id}`);
      continue;
    }
    const detail: VisitDetail = await read(`/admin/visits/${id}`);
    if (detail.public.name !== name || !holds(detail.private ?? {}, details)) broken.push(`Altered: visit ${id}`);
    if (world.checkOuts.has(id) !== (detail.public.outAt !== null)) broken.push(`Wrong check-out: visit ${id}`);
    const emails = chain.mail.messages.filter(({ subject }) => subject?.includes(name));
    if (emails.length !== 1) broken.push(`Not exactly one email: visit ${id} has ${emails.length}`);
  }
  for (const { id } of visits) if (!world.visits.has(id)) broken.push(`Never confirmed: visit ${id}`);

  const places = devices.map(({ app, disk, durable, secureStore }, index) => {
    const state = app.store.getState();
    const waiting = Math.max(
      disk.queueKeys().length,
      durable.queueKeys().length,
      Object.keys(state.queue.writes).length,
    );
    if (waiting > 0) broken.push(`Queue not empty: tablet ${index + 1} has ${waiting}`);
    return [`tablet ${index + 1}`, disk.text() + durable.text() + secureStore.text() + JSON.stringify(state)];
  });
  places.push(['the log', chain.logs.join()], ['an email', chain.mail.messages.map(({ text }) => text).join()]);
  for (const [place, text] of places) {
    if (Object.values(PRIVATE).some((mark) => text.includes(mark))) broken.push(`Private detail left: in ${place}`);
  }

  for (const { reason } of setAside) world.count(`set aside: ${reason}`);
  for (const { status, wasMissed, clockCorrectionMs } of records) {
    if (status === 'missed') world.count('missed record');
    if (wasMissed) world.count('missed record replaced');
    if (clockCorrectionMs) world.count('time corrected');
  }
  return broken;
}
