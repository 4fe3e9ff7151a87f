import { z } from 'zod/v3';
import {
  missedCheckVerdict,
  missedCleaningVerdict,
  missedMarkFor,
  type MarkVerdict,
} from '@storelog/domain/entries/missed';
import { listedCopyOf, recordOf, type Story } from '@storelog/domain/entries/story';
import { asArrived } from '@storelog/domain/entries/verdict';
import { REFUSALS } from '@storelog/domain/entries/wording';
import { alreadyLogged } from '@storelog/domain/records';
import type { StoreSetup } from '@storelog/domain/setup';
import {
  checkBody,
  cleaningBody,
  cleaningIdRule,
  entryBody,
  slotIdRule,
  type Entry,
} from '@storelog/domain/wire/entries';
import type { ListedEntry } from '@storelog/domain/wire/log';
import type { Context } from '../context';
import { Refusal } from '../http/Refusal';
import { clocksOf, route, setupFor, type Call, type Route } from '../http/route';
import { appender } from './append';
import { OpenStories } from './OpenStories';

const writeQuery = z.object({
  with: z.literal('story').optional().describe("Adds `story` to an entry's answer, or to its refusal"),
});

type Write = Call<unknown, z.output<typeof writeQuery>, unknown>;

function refusal(code: keyof typeof REFUSALS, story: Story, extras = {}): Refusal {
  const record = recordOf(story);
  if (code === 'already_logged' && record) return new Refusal(code, alreadyLogged(record), { record, ...extras });
  return new Refusal(code, REFUSALS[code], extras);
}

/** Three doors onto one path. */
export function entryWriteRoutes(context: Context): Route[] {
  const append = appender(context.database);

  async function enter(
    call: Write,
    sent: Entry,
    answer: (story: Story, entry: ListedEntry) => unknown,
  ): Promise<unknown> {
    const arrived = asArrived(sent, await setupFor(context, call.caller), clocksOf(context, call.request));
    const story = await append(arrived);
    const entry = listedCopyOf(arrived, story);
    const beside = call.query.with && { story };
    if (entry.setAside) throw refusal(entry.setAside, story, { setAside: true, ...beside });
    return Object.assign({}, answer(story, entry), beside);
  }

  async function markMissed(
    { caller, params, body }: Call<{ id: string }, unknown, { deviceId: string }>,
    verdictOn: (recordId: string, setup: StoreSetup, now: number) => MarkVerdict,
  ): Promise<unknown> {
    const now = context.now();
    const verdict = verdictOn(params.id, await setupFor(context, caller), now);
    const mark = missedMarkFor(verdict.filing, body.deviceId, now);
    const story = verdict.refusal
      ? (await OpenStories.read(context.database.queries, [mark])).of(mark)
      : await append(mark);
    if (story.includes(mark)) return recordOf(story);
    throw refusal(recordOf(story) ? 'already_logged' : verdict.refusal!, story);
  }

  return [
    route({
      method: 'POST',
      url: '/entries',
      summary: 'Add an entry of any kind to the log',
      access: 'store',
      query: writeQuery,
      body: entryBody,
      handle: (call) => enter(call, call.body, (_, entry) => entry),
    }),
    route({
      method: 'PUT',
      url: '/checks/:id',
      summary: 'Log a reading, or mark a slot missed',
      access: 'store',
      params: z.object({ id: slotIdRule }),
      query: writeQuery,
      body: checkBody,
      handle(call) {
        if (call.body.status === 'missed') return markMissed(call, missedCheckVerdict);
        const { status, loggedAt: at, ...entered } = call.body;
        return enter(call, { kind: 'reading', slotId: call.params.id, at, ...entered }, recordOf);
      },
    }),
    route({
      method: 'PUT',
      url: '/cleaning/:id',
      summary: 'Mark a task done or missed',
      access: 'store',
      params: z.object({ id: cleaningIdRule }),
      query: writeQuery,
      body: cleaningBody,
      handle(call) {
        if (call.body.status === 'missed') return markMissed(call, missedCleaningVerdict);
        const { status, doneAt: at, doneBy: staffName, ...entered } = call.body;
        return enter(call, { kind: 'cleaning', recordId: call.params.id, at, staffName, ...entered }, recordOf);
      },
    }),
  ];
}
