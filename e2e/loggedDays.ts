import { randomUUID } from 'node:crypto';
import { perth, TODAY } from './clock';

/** Gives a way to send today's entries, each of which arrives at its own time. */
function sender({ chain, fremantle, clock }) {
  return async (time: string, staffName: string, entry: object) => {
    await clock.set(time);
    const body = { submissionId: randomUUID(), deviceId: 'tablet', staffName, at: perth(time), ...entry };
    await chain.call('POST', '/entries', { token: fremantle.token, body });
    return body.submissionId;
  };
}

function check(unit: { id: string }, time: string) {
  return { kind: 'reading', slotId: `${unit.id}_${TODAY}_${time.replace(':', '')}` };
}

/** `Fridge 1` and on, each with a safe reading at every round. It ends at 22:00. */
export async function logFullDay({ chain, fremantle, clock }, units: number, checkTimes: string[]) {
  const send = sender({ chain, fremantle, clock });
  const fridges: { id: string }[] = [];
  for (let number = 1; number <= units; number++)
    fridges.push(await chain.createUnit(fremantle.store.id, { name: `Fridge ${number}`, checkTimes }));
  for (const time of checkTimes)
    for (const fridge of fridges) await send(time, 'Priya', { ...check(fridge, time), valueC: 3.5 });
  await clock.set('22:00');
}

/** Three units and two tasks, with every kind of entry. It ends at 15:20, with one round due and one to come. */
export async function logBadDay({ chain, fremantle, clock }) {
  const send = sender({ chain, fremantle, clock });
  const { id } = fremantle.store;
  const checkTimes = ['09:00', '12:00', '15:00', '18:00'];
  const dairy = await chain.createUnit(id, { checkTimes });
  const freezer = await chain.createUnit(id, {
    name: 'Ice cream freezer',
    type: 'freezer',
    minC: -25,
    maxC: -15,
    checkTimes,
  });
  const deli = await chain.createUnit(id, { name: 'Deli counter', checkTimes });
  const mop = { recordId: `${(await chain.createTask(id, { name: 'Mop floors' })).id}_${TODAY}` };
  const slicer = { recordId: `${(await chain.createTask(id, { name: 'Slicer' })).id}_${TODAY}` };

  await send('09:31', 'Priya', { ...check(dairy, '09:00'), valueC: 9, correctiveAction: 'Closed the door' });
  const mistyped = await send('09:33', 'Priya', {
    ...check(freezer, '09:00'),
    valueC: 18,
    correctiveAction: 'Told the manager',
  });
  await send('09:34', 'Priya', { ...check(deli, '09:00'), valueC: 3 });
  await send('09:35', 'Lee', { ...check(deli, '09:00'), valueC: 6.5, correctiveAction: 'Turned it down' });
  await send('09:40', 'Tom', { kind: 'correction', of: mistyped, valueC: -18, reason: 'Typing mistake' });
  await send('10:02', 'Tom', { kind: 'extra', unitId: dairy.id, valueC: 7.5, correctiveAction: 'Moved the stock' });
  await send('10:35', 'Tom', { kind: 'extra', unitId: dairy.id, valueC: 4 });
  await send('11:05', 'Lee', { kind: 'undo', of: await send('11:00', 'Lee', { kind: 'cleaning', ...mop }) });
  await send('11:30', 'Lee', { kind: 'could_not_do', ...slicer, reason: 'No hot water' });
  await send('12:10', 'Alexandria Papadopoulos-Whitlock', { ...check(freezer, '12:00'), noReading: 'defrost' });
  await send('13:20', 'Lee', { ...check(deli, '12:00'), valueC: 11, correctiveAction: 'Threw out the ham' });
  await send('13:25', 'Lee', { kind: 'extra', unitId: dairy.id, valueC: 3.5 });
  await send('13:30', 'Lee', { kind: 'extra', unitId: 'gone', valueC: 2 });
  await send('15:05', 'Tom', {
    ...check(deli, '15:00'),
    noReading: 'out_of_order',
    correctiveAction: 'Called for repair',
  });
  await clock.set('15:20');
}
