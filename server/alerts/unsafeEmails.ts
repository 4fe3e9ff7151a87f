import { rechecksOf } from '@storelog/domain/entries/unsafeRuns';
import { MINUTE } from '@storelog/domain/time';
import { celsiusText } from '@storelog/domain/wording';
import { UNSAFE_EMAIL } from '../attention/queueAlerts';
import type { EmailKind, Message } from '../mail/emails';
import { letter, storeFooter } from './letter';
import { readRun, type RunNews } from './readRun';
import { readingParagraphs, runText, safeRangeText, timeText } from './runWording';

/** What the store is to do: for the end of the subject, and in full. */
function nextStep(news: RunNews): [short: string, full: string] {
  const { unit, readings, endedBy, now } = news;
  if (endedBy || unit.archived) {
    const isSafe = endedBy && endedBy.valueC !== null;
    return [
      isSafe ? `Now safe at ${celsiusText(endedBy.valueC!)}` : 'Now out of use',
      'It needs no recheck. Make sure that the food that was in it has been dealt with.',
    ];
  }
  const [recheck] = rechecksOf([unit], readings);
  if (!recheck) return ['Keep food out of it', 'Keep food out of it, and have it repaired. Then log a reading.'];
  const when = recheck.dueAt > now ? `by ${timeText(news, recheck.dueAt)}` : 'now';
  return [`Recheck ${when}`, `Make sure that the food is safe. Recheck the unit ${when}, on the store’s tablet.`];
}

function unsafeMessage(news: RunNews): Message {
  const { store, unit, unsafe, endedBy } = news;
  const [short, full] = nextStep(news);
  const isBroken = unsafe.at(-1)!.noReading === 'out_of_order';
  const trouble = isBroken ? 'out of order' : `outside its safe range of ${safeRangeText(news)}`;
  return {
    to: store.notifyEmail,
    subject: `${endedBy ? 'Was unsafe' : 'Unsafe'} at ${store.name}: ${runText(news)}. ${short}`,
    text: letter(
      [`${unit.name} at ${store.name} ${endedBy ? 'was' : 'is'} ${trouble}.`],
      [full],
      ...readingParagraphs(news),
      [storeFooter(store)],
    ),
  };
}

/** To the store, once an unsafe run. */
export const unsafeEmails: EmailKind = {
  name: UNSAFE_EMAIL,
  longestWait: MINUTE,
  async compose(context, email) {
    const news = await readRun(context, email);
    return news && unsafeMessage(news);
  },
};
