import { cleaningDateAt, isInUse, periodOf, taskPeriodOf, type TaskPeriod } from '@storelog/domain/cleaning';
import { cleaningOf, isEntry } from '@storelog/domain/entries/story';
import { markDone } from '../../app/src/state/entries/cleaning';
import { selectStory } from '../../app/src/state/selectors';
import { REFUSED, type Hands } from './hands';

async function finish({ world, device, moment, someone, save }: Hands, taskPeriod: TaskPeriod) {
  const entered = { kind: 'cleaning' as const, recordId: taskPeriod.id, staffName: someone() };
  // The tablet makes this submission id itself, as the next of its ids.
  const saving = save(markDone({ taskPeriod, doneBy: entered.staffName }));
  const submissionId = device.lastId;
  if ((await saving) !== REFUSED) world.work.set(submissionId, { ...moment, entered });
}

export async function clean(hands: Hands) {
  const { setup, dice, now, getState, make } = hands;
  for (const task of setup.tasks) {
    const period = periodOf(setup.store, task.frequency, cleaningDateAt(setup.store, now()));
    if (!isInUse(task, period) || !dice.chance(task.frequency === 'daily' ? 0.1 : 0.02)) continue;
    const taskPeriod = taskPeriodOf(task, period);
    const story = selectStory(getState(), { period: period.periodKey, recordId: taskPeriod.id });
    const done = story.filter(isEntry).find(({ submissionId }) => submissionId === cleaningOf(story)?.submissionId);
    if (done) {
      if (dice.chance(0.5)) await make({ kind: 'undo' }, done);
    } else if (dice.chance(0.2)) {
      await make({
        kind: 'could_not_do',
        recordId: taskPeriod.id,
        reason: dice.pick(['No water', 'No time', 'Locked']),
      });
    } else await finish(hands, taskPeriod);
  }
}
